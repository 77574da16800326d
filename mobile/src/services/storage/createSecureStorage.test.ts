import { createSecureStorage } from './createSecureStorage';

const mockKeychain = {
  isLocked: false,
  items: new Map<string, { value: string; accessibility?: string }>(),
};

// An item with the default accessibility throws while the phone is locked.
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  async getItemAsync(key: string) {
    const item = mockKeychain.items.get(key);
    if (item && mockKeychain.isLocked && item.accessibility !== 'afterFirstUnlock') {
      throw new Error('User interaction is not allowed.');
    }
    return item?.value ?? null;
  },
  async setItemAsync(key: string, value: string, options?: { keychainAccessible: string }) {
    mockKeychain.items.set(key, { value, accessibility: options?.keychainAccessible });
  },
}));

const storage = createSecureStorage();

test('reads an item while the phone is locked', async () => {
  await storage.setItem('entitlement', 'active');

  mockKeychain.isLocked = true;

  expect(await storage.getItem('entitlement')).toBe('active');
});
