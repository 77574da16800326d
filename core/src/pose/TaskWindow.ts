/** Lets a producer run ahead of the tasks that it starts, by at most maxPendingCount tasks. */
export class TaskWindow {
  private readonly pendingTasks: Promise<void>[] = [];

  constructor(private readonly maxPendingCount: number) {}

  /** Resolves when there is room for another task, or rejects with an earlier task's error. */
  async add(task: Promise<void>): Promise<void> {
    // The rejection surfaces when the task is awaited; until then it must not count as unhandled.
    task.catch(() => undefined);
    this.pendingTasks.push(task);
    if (this.pendingTasks.length > this.maxPendingCount) {
      await this.pendingTasks.shift();
    }
  }

  async waitForAll(): Promise<void> {
    await Promise.all(this.pendingTasks.splice(0));
  }
}
