import { createSettingsStorage } from './createSettingsStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

test('shares an item between instances', async () => {
  await createSettingsStorage().setItem('settings', '{}');

  expect(await createSettingsStorage().getItem('settings')).toBe('{}');
});
