import { VideoImportError } from '~/services/video/VideoImportError';
import { FOREHAND_SETUP, type HeadlessApp, launchApp, waitUntilIdle } from '~test/app/launchApp';
import { listStoredData } from '~test/app/listStoredData';

let app: HeadlessApp;

beforeEach(async () => {
  app = await launchApp();
});

function importVideo(...content: Parameters<typeof app.phone.files.addSourceVideo>) {
  return app.state.createDraft(app.phone.files.addSourceVideo(...content), FOREHAND_SETUP);
}

describe('createDraft', () => {
  it('saves a draft that survives a restart', async () => {
    const draft = await importVideo({ width: 1080, height: 1920, durationMs: 4_033.5 });

    expect((await launchApp(app.phone)).state.analyses).toEqual([draft]);
  });

  it('leaves no temporary file', async () => {
    await importVideo();

    expect(app.phone.files.temporaryFiles.size).toBe(0);
  });

  it.each([
    [1_000, 0, 1_000],
    [20_000, 0, 20_000],
    [180_000, 85_000, 95_000],
  ])('preselects for a %d ms video %d to %d ms', async (durationMs, trimStartMs, trimEndMs) => {
    expect(await importVideo({ durationMs })).toMatchObject({ trimStartMs, trimEndMs });
  });

  it('keeps a video whose thumbnail fails', async () => {
    jest.spyOn(app.phone.files, 'storeThumbnail').mockRejectedValue(new Error('I/O error'));

    const { thumbnailPath, videoPath } = await importVideo();

    expect(thumbnailPath).toBeNull();
    expect(listStoredData(app.phone)).toEqual(['analyses', videoPath]);
  });

  it('rejects a video under one second and keeps nothing', async () => {
    await expect(importVideo({ durationMs: 999 })).rejects.toMatchObject({ reason: 'too_short' });
    expect(listStoredData(app.phone)).toEqual([]);
  });

  it('passes on the reason of a failed trial decode and keeps nothing', async () => {
    const error = new VideoImportError('audio_only', 'The file has no video track.');

    await expect(importVideo(error)).rejects.toBe(error);
    expect(listStoredData(app.phone)).toEqual([]);
  });

  it('passes on the reason even when the cleanup fails', async () => {
    jest.spyOn(app.phone.files, 'deleteAnalysisFiles').mockRejectedValue(new Error('I/O error'));

    await expect(importVideo({ durationMs: 999 })).rejects.toMatchObject({ reason: 'too_short' });
  });

  it.each(['files', 'database'] as const)(
    'rejects with storage_full and keeps nothing when the disk refuses the %s',
    async (storage) => {
      app.phone[storage].isDiskFull = true;

      await expect(importVideo()).rejects.toMatchObject({ reason: 'storage_full' });
      expect(listStoredData(app.phone)).toEqual([]);
    }
  );
});

describe('deleteAnalysis', () => {
  it('leaves no row and no file', async () => {
    await app.state.deleteAnalysis(await app.addAnalysis());

    expect(listStoredData(app.phone)).toEqual([]);
    expect(app.state).toMatchObject({ analyses: [], reportSummaries: [] });
  });

  it('leaves no trace of its rows in the database file', async () => {
    await app.addAnalysis();
    const analysisId = await app.addAnalysis();
    await app.addAnalysis();
    const { completed } = await app.state.loadResults(analysisId);
    // Every frame, reading and report row holds the id of its result.
    const markers = [analysisId, completed!.id, completed!.report!.modelVersion];
    function findMarkers(): string[] {
      const content = Buffer.from(app.phone.database.exportFile());
      return markers.filter((marker) => content.includes(marker));
    }
    expect(findMarkers()).toEqual(markers);

    await app.state.deleteAnalysis(analysisId);

    expect(findMarkers()).toEqual([]);
  });

  it('leaves no trace of its rows in the write-ahead log', async () => {
    await app.state.deleteAnalysis(await app.addAnalysis());

    const checkpoint = await app.phone.database.getAllAsync('PRAGMA wal_checkpoint', []);
    expect(checkpoint).toMatchObject([{ log: 0 }]);
  });

  it('keeps the other analyses whole', async () => {
    const keptId = await app.addAnalysis();
    const dataBefore = listStoredData(app.phone);

    await app.state.deleteAnalysis(await app.addAnalysis());

    expect(listStoredData(app.phone)).toEqual(dataBefore);
    expect(await app.loadReport(keptId)).not.toBeNull();
  });

  it('accepts a double tap', async () => {
    const analysisId = await app.addAnalysis();

    await Promise.all([app.state.deleteAnalysis(analysisId), app.state.deleteAnalysis(analysisId)]);

    expect(listStoredData(app.phone)).toEqual([]);
  });

  it('works on a disk that only the deleted video can free', async () => {
    const analysisId = await app.addAnalysis();
    const { database, files } = app.phone;
    database.isDiskFull = true;
    jest.spyOn(files, 'deleteAnalysisFiles').mockImplementation(async () => {
      files.storedFiles.clear();
      database.isDiskFull = false;
    });

    await app.state.deleteAnalysis(analysisId);

    expect(listStoredData(app.phone)).toEqual([]);
  });

  it('keeps the video when its row cannot be deleted', async () => {
    const analysisId = await app.addAnalysis();
    const dataBefore = listStoredData(app.phone);
    jest.spyOn(app.phone.database, 'runAsync').mockRejectedValue(new Error('disk I/O error'));

    await expect(app.state.deleteAnalysis(analysisId)).rejects.toThrow('disk I/O error');
    expect(listStoredData(app.phone)).toEqual(dataBefore);
  });
});

describe('deleteAllAnalyses', () => {
  it('leaves nothing of analyses in any status, and empties the cache', async () => {
    await app.addAnalysis({ status: 'draft' });
    await app.addAnalysis({ status: 'done' });
    app.phone.server.gate.close();
    await app.addAnalysis({ status: 'writing' });
    app.phone.analyzer.gate.close();
    await app.addAnalysis({ status: 'extracting' });
    app.phone.files.addSourceVideo();

    await app.state.deleteAllAnalyses();
    app.phone.server.gate.open();
    app.phone.analyzer.gate.open();
    await waitUntilIdle();

    expect(listStoredData(app.phone)).toEqual([]);
  });

  it('also deletes an import that is under way', async () => {
    await Promise.all([importVideo(), app.state.deleteAllAnalyses()]);

    expect(listStoredData(app.phone)).toEqual([]);
  });

  it('leaves no trace of a row in the database file', async () => {
    const analysisId = await app.addAnalysis();
    const { completed } = await app.state.loadResults(analysisId);

    await app.state.deleteAllAnalyses();

    const content = Buffer.from(app.phone.database.exportFile());
    const markers = [analysisId, completed!.id, 'left_wrist'];
    expect(markers.filter((marker) => content.includes(marker))).toEqual([]);
  });

  it('leaves the cascade of a later Delete working', async () => {
    await app.state.deleteAllAnalyses();

    await app.state.deleteAnalysis(await app.addAnalysis());

    expect(listStoredData(app.phone)).toEqual([]);
  });

  it('shrinks the database file', async () => {
    const emptySize = app.phone.database.exportFile().length;
    await app.addAnalysis();

    await app.state.deleteAllAnalyses();

    expect(app.phone.database.exportFile()).toHaveLength(emptySize);
  });
});

describe('at launch', () => {
  it('purges files without a row and temporary files', async () => {
    await app.addAnalysis();
    const expectedData = listStoredData(app.phone);
    await app.phone.files.storeVideo('orphan', app.phone.files.addSourceVideo().uri);
    app.phone.files.addSourceVideo();

    await launchApp(app.phone);

    expect(listStoredData(app.phone)).toEqual(expectedData);
  });

  it('lists the analyses even when the purge fails', async () => {
    await app.addAnalysis();
    jest.spyOn(app.phone.files, 'listAnalysisIds').mockRejectedValue(new Error('I/O error'));

    expect((await launchApp(app.phone)).state.loadStatus).toBe('ready');
  });
});
