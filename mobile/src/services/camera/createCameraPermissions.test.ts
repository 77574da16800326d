import { Camera } from 'expo-camera';

import { createCameraPermissions } from './createCameraPermissions';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('reads %o as %s', async (response, expected) => {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response as never);

  expect(await createCameraPermissions().getPermission()).toBe(expected);
});

test("returns the prompt's answer", async () => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({ granted: true } as never);

  expect(await createCameraPermissions().requestPermission()).toBe('granted');
});
