import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import type { Entitlement } from '~/services/billing/types';
import type { KeyValueStorage } from '~/services/storage/types';
import { logError } from '~/utils/logError';

const STORAGE_KEY = 'entitlement';
const VALIDITY_PERIOD_MS = 7 * millisecondsInDay;

const cacheEntrySchema = z.object({
  active: z.boolean(),
  inTrial: z.boolean(),
  expiresAt: z.number().nullable(),
  lastCheckedAt: z.number(),
});
type CacheEntry = z.infer<typeof cacheEntrySchema>;

/** The store's last confirmed answer. A keychain failure is logged and never blocks a member. */
export class EntitlementCache {
  private entry: CacheEntry | null = null;

  constructor(private readonly secureStorage: KeyValueStorage) {}

  /**
   * Resolves with null when the last check is over 7 days old, or in the future because the clock
   * was set back. expiresAt is ignored, because a renewal cannot be seen offline.
   */
  async getTrustedEntitlement(): Promise<Entitlement | null> {
    const storedEntry = this.entry ?? (await this.readEntry());
    // An entry that was saved during the read is newer than the stored one.
    this.entry ??= storedEntry;
    if (this.entry === null) {
      return null;
    }
    const { lastCheckedAt, ...entitlement } = this.entry;
    const ageMs = Date.now() - lastCheckedAt;
    return ageMs >= 0 && ageMs <= VALIDITY_PERIOD_MS ? entitlement : null;
  }

  async saveEntitlement({ active, inTrial, expiresAt }: Entitlement): Promise<void> {
    this.entry = { active, inTrial, expiresAt, lastCheckedAt: Date.now() };
    try {
      await this.secureStorage.setItem(STORAGE_KEY, JSON.stringify(this.entry));
    } catch (error) {
      logError('Writing the cached entitlement failed.', error);
    }
  }

  private async readEntry(): Promise<CacheEntry | null> {
    try {
      const json = await this.secureStorage.getItem(STORAGE_KEY);
      return json === null ? null : cacheEntrySchema.parse(JSON.parse(json));
    } catch (error) {
      logError('Reading the cached entitlement failed.', error);
      return null;
    }
  }
}
