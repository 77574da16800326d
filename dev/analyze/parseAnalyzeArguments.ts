import {
  type Angle,
  ANGLES,
  type Hand,
  HANDS,
  SHOT_TYPE_IDS,
  type ShotTypeId,
} from '@sideon/core/catalog/types';
import type { PlayerPoint } from '@sideon/core/pose/types';
import { MAX_WINDOW_MS, MIN_WINDOW_MS, type StrokeRequest } from '@sideon/core/stroke/types';
import { InvalidArgumentError, Option } from 'commander';

import { createCommand, createPlayerOption, parseFilePath } from '../harness/commandArguments';

export interface AnalyzeArguments {
  videoPath: string;
  /** Its window can end after the video does. */
  request: StrokeRequest;
  isJson: boolean;
}

interface Options {
  shot: ShotTypeId;
  angle: Angle;
  hand: Hand;
  twoHanded?: true;
  startMs: number;
  endMs?: number;
  player?: PlayerPoint;
  json?: true;
}

function parseMilliseconds(value: string): number {
  if (!/^\d+$/.test(value)) {
    throw new InvalidArgumentError('Expected a whole number of milliseconds, 0 or more.');
  }
  return Number(value);
}

function createChoiceOption(
  flags: string,
  description: string,
  choices: readonly string[]
): Option {
  return new Option(flags, description).choices(choices).makeOptionMandatory();
}

/** Prints the usage and exits with code 2 when the arguments are invalid. */
export function parseAnalyzeArguments(argumentList: string[]): AnalyzeArguments {
  const command = createCommand('analyze', 'Analyzes one video with the app and the backend.')
    .argument('<video>', 'path of the video file', parseFilePath)
    .addOption(createChoiceOption('--shot <id>', 'shot type', SHOT_TYPE_IDS))
    .addOption(createChoiceOption('--angle <angle>', 'camera angle', ANGLES))
    .addOption(createChoiceOption('--hand <hand>', 'paddle hand', HANDS))
    .option('--two-handed', 'the backhand drive is hit with both hands')
    .option('--start-ms <n>', 'start of the window', parseMilliseconds, 0)
    .option('--end-ms <n>', 'end of the window (default: 20 s after its start)', parseMilliseconds)
    .addOption(createPlayerOption())
    .option('--json', 'print one JSON object')
    .parse(argumentList, { from: 'user' });

  const options = command.opts<Options>();
  const { startMs, endMs = startMs + MAX_WINDOW_MS } = options;
  if (endMs - startMs < MIN_WINDOW_MS || endMs - startMs > MAX_WINDOW_MS) {
    command.error(
      `error: the window from ${startMs} to ${endMs} ms must be ${MIN_WINDOW_MS} to ${MAX_WINDOW_MS} ms long.`
    );
  }
  return {
    videoPath: command.processedArgs[0],
    request: {
      setup: {
        shotTypeId: options.shot,
        angle: options.angle,
        hittingHand: options.hand,
        // The app offers the choice for the backhand drive only.
        isTwoHanded: options.twoHanded === true && options.shot === 'backhand_drive',
      },
      window: { startMs, endMs },
      playerPoint: options.player ?? null,
      contactSelection: null,
    },
    isJson: options.json === true,
  };
}
