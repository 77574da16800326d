import type { PlayerPoint } from '@sideon/core/pose/types';
import { Command, InvalidArgumentError, Option } from 'commander';
import { statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const USAGE_EXIT_CODE = 2;

const fractionSchema = z.string().trim().min(1).transform(Number).pipe(z.number().min(0).max(1));
const pointSchema = z.tuple([fractionSchema, fractionSchema]);

/** Returns a command that exits with code 2 on a usage error. */
export function createCommand(name: string, description: string): Command {
  return new Command(`npm run ${name} --`)
    .description(description)
    .showHelpAfterError()
    .exitOverride(({ exitCode }) => process.exit(exitCode === 0 ? 0 : USAGE_EXIT_CODE));
}

/** npm runs a script in the package's directory, and INIT_CWD is where the user ran npm. */
export function parseFilePath(value: string): string {
  const filePath = path.resolve(process.env.INIT_CWD ?? '', value);
  if (!statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
    throw new InvalidArgumentError(`There is no file at ${filePath}.`);
  }
  return filePath;
}

function parsePlayerPoint(value: string): PlayerPoint {
  const { data } = pointSchema.safeParse(value.split(','));
  if (!data) {
    throw new InvalidArgumentError('Expected X,Y with both from 0 to 1, such as 0.4,0.6.');
  }
  return { x: data[0], y: data[1], tMs: null };
}

export function createPlayerOption(): Option {
  return new Option('--player <x,y>', 'a point on the player, in fractions of the frame').argParser(
    parsePlayerPoint
  );
}
