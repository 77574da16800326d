import { HeadlessApp, launchApp } from '~test/app/launchApp';
import { listStoredData } from '~test/app/listStoredData';

let app: HeadlessApp;

beforeEach(async () => {
  app = await launchApp();
});

describe('with a history longer than one page', () => {
  let newestFirstIds: string[];

  beforeEach(async () => {
    newestFirstIds = [];
    for (let count = 0; count < 25; count += 1) {
      newestFirstIds.unshift(await app.addAnalysis({ status: 'draft' }));
    }
    app = new HeadlessApp(app.phone);
  });

  it('is ready with the first page', async () => {
    const readyCounts: number[] = [];
    app.stores.analysisStore.subscribe(({ loadStatus, analyses }) => {
      if (loadStatus === 'ready') {
        readyCounts.push(analyses.length);
      }
    });

    await app.state.loadAnalyses();

    expect(readyCounts).toEqual([10, 25]);
  });

  it('lists every analysis newest first', async () => {
    await app.state.loadAnalyses();

    expect(app.state.analyses.map(({ id }) => id)).toEqual(newestFirstIds);
  });

  it('clears the older analyses too when asked during the load', async () => {
    await Promise.all([app.state.loadAnalyses(), app.state.deleteAllAnalyses()]);

    expect(listStoredData(app.phone)).toEqual([]);
  });
});

describe('when the database cannot be opened', () => {
  let dataBefore: string[];

  beforeEach(async () => {
    await app.addAnalysis();
    dataBefore = listStoredData(app.phone);
    await app.phone.database.execAsync('PRAGMA user_version = 99');
    app = await launchApp(app.phone);
  });

  it('fails and purges no file', () => {
    expect(app.state.loadStatus).toBe('failed');
    expect(listStoredData(app.phone)).toEqual(dataBefore);
  });

  it('rejects actions', async () => {
    await expect(app.state.deleteAllAnalyses()).rejects.toThrow('loadStatus failed');
  });

  it('loads on a retry', async () => {
    await app.phone.database.execAsync('PRAGMA user_version = 1');

    await app.state.loadAnalyses();

    expect(app.getStatuses()).toEqual(['done']);
  });
});

it('opens the reports on a full disk', async () => {
  const analysisId = await app.addAnalysis();
  app.phone.database.isDiskFull = true;

  expect(await (await launchApp(app.phone)).loadReport(analysisId)).not.toBeNull();
});

it('does not treat a running extraction as interrupted when load is called again', async () => {
  app.phone.analyzer.gate.close();
  await app.addAnalysis({ status: 'extracting' });

  await app.phone.backgroundScheduler.runTask();

  expect(app.getStatuses()).toEqual(['extracting']);
});

it("summarizes a report's faults in its order", async () => {
  const analysisId = await app.addAnalysis({ faultIds: ['forehand_drive_low_knee_flexion'] });
  const report = await app.loadReport(analysisId);

  const { reportSummaries } = (await launchApp(app.phone)).state;

  expect(reportSummaries[0].faultIds).toContain('forehand_drive_low_knee_flexion');
  expect(reportSummaries[0].faultIds).toEqual(report?.issues.map(({ faultId }) => faultId));
});

it('keeps the identity of unchanged values, so that their views do not render', async () => {
  await app.addAnalysis();
  const { analyses, reportSummaries } = app.state;

  await app.addAnalysis({ status: 'draft' });

  expect(app.state.analyses[1]).toBe(analyses[0]);
  expect(app.state.reportSummaries).toBe(reportSummaries);
});
