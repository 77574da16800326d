/** Holds the calls of a fake until the test opens it. It is open at first. */
export class Gate {
  private isOpen = true;
  private readonly waitingResolvers: (() => void)[] = [];

  close(): void {
    this.isOpen = false;
  }

  open(): void {
    this.isOpen = true;
    this.waitingResolvers.splice(0).forEach((resolve) => resolve());
  }

  /** Resolves when the gate is open or the signal is aborted. */
  async waitUntilOpen(signal?: AbortSignal): Promise<void> {
    if (!this.isOpen) {
      await new Promise<void>((resolve) => {
        this.waitingResolvers.push(resolve);
        signal?.addEventListener('abort', () => resolve());
      });
    }
  }
}
