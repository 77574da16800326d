import createConfig from './app.config';
import { expo as config } from './app.json';

function createConfigWith(backendUrl: string | undefined) {
  jest.replaceProperty(process, 'env', { BACKEND_URL: backendUrl } as never);
  return createConfig({ config });
}

afterEach(() => jest.restoreAllMocks());

test('hands an HTTPS address to the app', () => {
  const { extra } = createConfigWith('https://reports.example.com');

  expect(extra.backendUrl).toBe('https://reports.example.com');
});

test.each([undefined, '', 'http://reports.example.com', 'reports.example.com', 'https://'])(
  'refuses to build with BACKEND_URL %p',
  (backendUrl) => {
    expect(() => createConfigWith(backendUrl)).toThrow('BACKEND_URL must be the https:// address');
  }
);

test('keeps app files out of Android backups and device transfers', () => {
  expect(config.android.allowBackup).toBe(false);
  // Android 12 transfers files despite allowBackup; this plugin's rules include none of them.
  expect(config.plugins.flat()).toContain('expo-secure-store');
});

test('adopts the UIKit scene life cycle, without which an Xcode 27 build crashes at launch', () => {
  expect(config.plugins).toContainEqual([
    'expo-build-properties',
    expect.objectContaining({ ios: { enableSceneSupport: true } }),
  ]);
});
