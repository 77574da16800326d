import { createBackgroundScheduler } from './createBackgroundScheduler';

const mockExecutors = new Map<string, () => Promise<string>>();
const mockRegistrations = new Map<string, { minimumInterval: number }>();

jest.mock('expo-task-manager', () => ({
  defineTask: (name: string, executor: () => Promise<string>) => mockExecutors.set(name, executor),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  async registerTaskAsync(name: string, options: { minimumInterval: number }) {
    if (!mockExecutors.has(name)) {
      throw new Error(`Task '${name}' is not defined.`);
    }
    mockRegistrations.set(name, options);
  },
}));
jest.mock('~/utils/logError');

/** Registers the handler and runs the task as the operating system would. */
async function runTask(handler: () => Promise<void>) {
  const scheduler = createBackgroundScheduler();
  scheduler.setTaskHandler(handler);
  await scheduler.registerTask();
  const [name] = mockRegistrations.keys();
  return mockExecutors.get(name)!();
}

test('reports success after the handler has run', async () => {
  const handler = jest.fn(async () => {});

  expect(await runTask(handler)).toBe('success');
  expect(handler).toHaveBeenCalledTimes(1);
});

test('reports failure when the handler rejects', async () => {
  expect(await runTask(() => Promise.reject(new Error('No database')))).toBe('failed');
});

test('asks for the shortest interval, in minutes', async () => {
  await runTask(async () => {});

  expect([...mockRegistrations.values()]).toEqual([{ minimumInterval: 15 }]);
});
