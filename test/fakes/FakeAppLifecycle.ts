import type { AppLifecycle } from '~/services/system/types';

export class FakeAppLifecycle implements AppLifecycle {
  private isForeground = true;
  private readonly listeners = new Set<(isActive: boolean) => void>();

  setActive(isActive: boolean): void {
    this.isForeground = isActive;
    this.listeners.forEach((listener) => listener(isActive));
  }

  isActive(): boolean {
    return this.isForeground;
  }

  subscribe(listener: (isActive: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
