import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createStoreBilling } from './createStoreBilling';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-linking', () => ({}));
jest.mock('../storage/createSettingsStorage', () => ({ createSettingsStorage: jest.fn() }));

test("loads only this platform's store module, because the other one is not linked", () => {
  createStoreBilling();

  const expectedName = Platform.OS === 'ios' ? 'AppStoreBilling' : 'PlayBilling';
  expect(jest.mocked(requireNativeModule).mock.calls).toEqual([[expectedName]]);
});
