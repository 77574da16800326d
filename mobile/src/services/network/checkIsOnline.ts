import type { NetworkMonitor } from './types';

import { logError } from '~/utils/logError';

/** An unreadable network state counts as offline, which postpones work and never fails it. */
export async function checkIsOnline(networkMonitor: NetworkMonitor): Promise<boolean> {
  try {
    return await networkMonitor.isOnline();
  } catch (error) {
    logError('Reading the network state failed.', error);
    return false;
  }
}
