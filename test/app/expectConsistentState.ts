import type { HeadlessApp } from './launchApp';

/** Asserts what must hold whenever the app is online and idle, whatever happened before. */
export async function expectConsistentState(app: HeadlessApp): Promise<void> {
  const { analyses } = app.state;
  const { database, files } = app.phone;

  const unfinishedStatuses = app
    .getStatuses()
    .filter((status) => !['draft', 'done', 'failed'].includes(status));
  expect(unfinishedStatuses).toEqual([]);
  expect(app.state.progressById).toEqual({});

  const referencedPaths = analyses.flatMap(({ videoPath, thumbnailPath }) => [
    videoPath,
    thumbnailPath,
  ]);
  expect(new Set(files.storedFiles.keys())).toEqual(new Set(referencedPaths));
  expect([...files.temporaryFiles.keys()]).toEqual([]);
  expect(files.recordingManifest).toBeNull();

  expect(database.countRows('analyses')).toBe(analyses.length);
  expect(database.countRows('reports')).toBe(app.state.reportSummaries.length);
  expect(await database.getAllAsync('PRAGMA foreign_key_check', [])).toEqual([]);

  for (const { id, status } of analyses) {
    const { completed, pending } = await app.state.loadResults(id);
    if (status === 'done') {
      expect({ hasReport: Boolean(completed?.report), pending }).toEqual({
        hasReport: true,
        pending: null,
      });
    }
    for (const result of [completed, pending].filter((candidate) => candidate !== null)) {
      expect(result.stroke.readings).toHaveLength(7);
      expect((await app.state.loadTrack(result.id)).frames.length).toBeGreaterThan(0);
    }
  }
}
