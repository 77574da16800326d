export interface NetworkMonitor {
  isOnline(): Promise<boolean>;
  /** The listener may be called repeatedly with the same value, and gets no initial call. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
