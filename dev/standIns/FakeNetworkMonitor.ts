import { AxiosError, type AxiosInstance } from 'axios';

import type { NetworkMonitor } from '~/services/network/types';

/** A connection with a switch, in place of airplane mode. */
export class FakeNetworkMonitor implements NetworkMonitor {
  private isConnected: boolean;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  constructor(isInitiallyOnline = true) {
    this.isConnected = isInitiallyOnline;
  }

  getOnline(): boolean {
    return this.isConnected;
  }

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }

  /** Makes the client's requests fail with a connection error while the switch is off. */
  blockRequestsWhileOffline(httpClient: AxiosInstance): void {
    httpClient.interceptors.request.use((config) => {
      if (!this.isConnected) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      return config;
    });
  }

  async isOnline(): Promise<boolean> {
    return this.isConnected;
  }

  subscribe(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
