import type { FakePhone } from '../fakes/FakePhone';

const TABLES = ['analyses', 'results', 'pose_frames', 'metric_readings', 'reports'];

/** The tables that have a row and the files that exist, so that an empty phone gives []. */
export function listStoredData({ database, files }: FakePhone): string[] {
  return [
    ...TABLES.filter((table) => database.countRows(table) > 0),
    ...files.storedFiles.keys(),
    ...files.temporaryFiles.keys(),
    ...(files.recordingManifest === null ? [] : ['recordingManifest']),
  ];
}
