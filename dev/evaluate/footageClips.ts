import { ANGLES, HANDS, SHOT_TYPE_IDS } from '@sideon/core/catalog/types';
import { MAX_WINDOW_MS } from '@sideon/core/stroke/types';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import type { Clip } from './openClipAnalyzer';

const manifestEntrySchema = z.object({
  file: z.string(),
  shotType: z.enum(SHOT_TYPE_IDS).nullable(),
  angle: z.enum([...ANGLES, 'oblique']).nullable(),
  hittingHand: z.enum(HANDS).nullable(),
  contactMs: z.array(z.number()),
  slowMotion: z.boolean(),
  notes: z.string().default(''),
  playerPoint: z.object({ x: z.number(), y: z.number() }).nullish(),
});

type ManifestEntry = z.infer<typeof manifestEntrySchema>;

/** A real clip of a known stroke. */
export interface FootageClip extends Clip {
  fileName: string;
  /** An oblique clip is analyzed as a side clip. */
  filmedAngle: NonNullable<ManifestEntry['angle']>;
  labelledContactsMs: number[];
  isSlowMotion: boolean;
}

/** Returns the clips of footage/manifest.json that name their shot, angle and hand. */
export function listFootageClips(dataDirectory: string): FootageClip[] {
  const footageDirectory = path.join(dataDirectory, 'footage');
  const manifestJson = readFileSync(path.join(footageDirectory, 'manifest.json'), 'utf8');
  const entries = manifestEntrySchema.array().parse(JSON.parse(manifestJson));

  return entries.flatMap(({ file, shotType, angle, hittingHand, playerPoint, ...entry }) => {
    if (!shotType || !angle || !hittingHand) {
      return [];
    }
    return {
      fileName: file,
      videoPath: path.join(footageDirectory, file),
      setup: {
        shotTypeId: shotType,
        angle: angle === 'oblique' ? 'side' : angle,
        hittingHand,
        // The manifest has no field for this.
        isTwoHanded: /two-handed/i.test(entry.notes),
      },
      window: { startMs: 0, endMs: MAX_WINDOW_MS },
      playerPoint: playerPoint ? { ...playerPoint, tMs: null } : null,
      filmedAngle: angle,
      labelledContactsMs: entry.contactMs,
      isSlowMotion: entry.slowMotion,
    };
  });
}
