import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
/** A change in any of these directories can change the extracted joints. */
const EXTRACTION_SOURCE_DIRECTORIES = [
  'core/src/math',
  'core/src/pose',
  'mobile/src/services/pose',
  'dev/standIns/pose',
];

export function hashContent(...parts: (string | Buffer)[]): string {
  return parts
    .reduce((hash, part) => hash.update(part), createHash('sha256'))
    .digest('hex')
    .slice(0, 16);
}

/** Returns a cache directory that is specific to the present version of the extraction code. */
export function getCacheDirectory(): string {
  const sources = EXTRACTION_SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(PROJECT_DIRECTORY, directory))
      .filter((fileName) => fileName.endsWith('.ts') && !fileName.endsWith('.test.ts'))
      .sort()
      .map((fileName) => readFileSync(path.join(PROJECT_DIRECTORY, directory, fileName)))
  );
  return path.join(PROJECT_DIRECTORY, '.cache', 'evaluate', hashContent(...sources));
}

/** An interrupted run leaves no partial file for the next one to trust. */
export async function writeCacheFile(filePath: string, content: string | Buffer): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  const partialPath = `${filePath}.${process.pid}.partial`;
  await writeFile(partialPath, content);
  await rename(partialPath, filePath);
}

/** Returns the file's JSON value, computing and storing it first if the file does not exist. */
export async function getCachedJson<Value>(
  filePath: string,
  computeValue: () => Promise<Value>
): Promise<Value> {
  if (!existsSync(filePath)) {
    await writeCacheFile(filePath, JSON.stringify(await computeValue()));
  }
  return JSON.parse(await readFile(filePath, 'utf8')) as Value;
}
