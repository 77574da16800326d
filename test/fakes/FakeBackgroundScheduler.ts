import type { BackgroundScheduler } from '~/services/system/types';

export class FakeBackgroundScheduler implements BackgroundScheduler {
  isRegistered = false;
  private handler: (() => Promise<void>) | null = null;

  setTaskHandler(handler: () => Promise<void>): void {
    this.handler = handler;
  }

  async registerTask(): Promise<void> {
    this.isRegistered = true;
  }

  /** Runs the task as the operating system does. */
  async runTask(): Promise<void> {
    if (this.handler === null) {
      throw new Error('runTask was called before setTaskHandler.');
    }
    await this.handler();
  }
}
