import { TaskWindow } from './TaskWindow';

const PENDING_TASK = new Promise<void>(() => undefined);

it('accepts tasks up to its limit without waiting for them', async () => {
  const tasks = new TaskWindow(1);

  await expect(tasks.add(PENDING_TASK)).resolves.toBeUndefined();
});

it('waits for the oldest task when it is over its limit', async () => {
  const tasks = new TaskWindow(1);
  const onFinish = jest.fn();
  await tasks.add(new Promise(setImmediate).then(onFinish));

  await tasks.add(PENDING_TASK);

  expect(onFinish).toHaveBeenCalled();
});

it("passes a task's error to the caller that waits for it", async () => {
  const tasks = new TaskWindow(2);
  await tasks.add(Promise.reject(new Error('inference failed')));

  await expect(tasks.waitForAll()).rejects.toThrow('inference failed');
});
