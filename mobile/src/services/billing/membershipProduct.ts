import type { Entitlement } from './types';

/** The yearly subscription's id in App Store Connect and in the Play Console. */
export const MEMBERSHIP_PRODUCT_ID = 'sideon_yearly';

export const NO_ENTITLEMENT: Entitlement = { active: false, inTrial: false, expiresAt: null };

const DAYS_PER_UNIT: Record<string, number> = { D: 1, W: 7, M: 30, Y: 365 };

/** Converts a store's ISO 8601 period, such as "P3D" or "P1W3D". */
export function getPeriodDayCount(period: string): number {
  const components = Array.from(period.matchAll(/(\d+)([DWMY])/g));
  if (components.length === 0) {
    throw new Error(`period is not an ISO 8601 period of days: ${period}`);
  }
  return components.reduce((sum, [, count, unit]) => sum + Number(count) * DAYS_PER_UNIT[unit], 0);
}
