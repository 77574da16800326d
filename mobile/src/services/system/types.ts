export interface AppLifecycle {
  /** True while the app is in the foreground and receiving events. */
  isActive(): boolean;
  subscribe(listener: (isActive: boolean) => void): () => void;
}

export interface BackgroundScheduler {
  /** Sets the work that the periodic background task runs. It is called before any view mounts. */
  setTaskHandler(handler: () => Promise<void>): void;
  /** Registers the periodic task with the operating system. */
  registerTask(): Promise<void>;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
}
