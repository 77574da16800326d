import faultRows from './faults.json';
import shotTypeRows from './shots.json';
import type { Fault, ShotType, ShotTypeId } from './types';

// TypeScript widens JSON strings to `string`. catalog.test.ts checks the enum fields of every row.
/** In display order. */
export const SHOT_TYPES = shotTypeRows as readonly ShotType[];
/** Grouped by shot; within a shot, the fault to fix first comes first. */
export const FAULTS = faultRows as readonly Fault[];

export function getShotType(shotTypeId: ShotTypeId): ShotType {
  const shotType = SHOT_TYPES.find(({ id }) => id === shotTypeId);
  if (!shotType) {
    throw new Error(`Unknown shotTypeId "${shotTypeId}"`);
  }
  return shotType;
}

/** Throws for an unknown faultId. Stored reports refer to fault ids, so an id is never removed. */
export function getFault(faultId: string): Fault {
  const fault = FAULTS.find(({ id }) => id === faultId);
  if (!fault) {
    throw new Error(`Unknown faultId "${faultId}"`);
  }
  return fault;
}

/** Returns the faults of one shot in rank order. */
export function getFaultsForShot(shotTypeId: ShotTypeId): Fault[] {
  return FAULTS.filter((fault) => fault.shotTypeId === shotTypeId);
}

/**
 * Returns the faults whose name contains every word of the query, ignoring case, accents and
 * the punctuation between words. A blank query matches every fault.
 */
export function searchFaults(query: string): Fault[] {
  const queryWords = normalizeText(query).split(/[\s,.?!–-]+/);
  return FAULTS.filter((fault) => {
    const name = normalizeText(fault.name);
    return queryWords.every((word) => name.includes(word));
  });
}

function normalizeText(text: string): string {
  const combiningMarks = /[\u0300-\u036f]/g;
  return text.normalize('NFD').replace(combiningMarks, '').toLowerCase();
}
