import { openSettings } from 'expo-linking';

import { createSystemSettings } from './createSystemSettings';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

test("opens the app's page in the system settings", async () => {
  await createSystemSettings().openAppSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
