import { createPhone, launchApp, waitUntilIdle } from '~test/app/launchApp';

it('reads the state at launch', async () => {
  const phone = await createPhone();
  phone.network.setOnline(false);

  const { stores } = await launchApp(phone);

  expect(stores.networkStore.getState().isOnline).toBe(false);
});

it('follows network events', async () => {
  const { phone, stores } = await launchApp();

  phone.network.setOnline(false);

  expect(stores.networkStore.getState().isOnline).toBe(false);
});

it('makes up for a missed event on return to the foreground', async () => {
  const { phone, stores } = await launchApp();
  jest.spyOn(phone.network, 'isOnline').mockResolvedValue(false);

  phone.appLifecycle.setActive(true);
  await waitUntilIdle();

  expect(stores.networkStore.getState().isOnline).toBe(false);
});
