import { AnalysisError } from '@sideon/core/stroke/AnalysisError';
import type { StrokeSetup } from '@sideon/core/stroke/types';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';

import { StoreDriver } from '../../test/app/StoreDriver';
import { FakePhone } from '../../test/fakes/FakePhone';
import { readDatabaseContent } from '../../test/fixtures/readDatabaseContent';

import { MIGRATIONS } from '~/services/database/migrations';

const FIXTURE_PATH = path.join(__dirname, `../../test/fixtures/schema-${MIGRATIONS.length}`);
const VIDEO_DURATION_MS = 2_000;

const SERVE: StrokeSetup = {
  shotTypeId: 'serve',
  angle: 'behind',
  hittingHand: 'right',
  isTwoHanded: false,
};
const BACKHAND: StrokeSetup = {
  shotTypeId: 'backhand_drive',
  angle: 'side',
  hittingHand: 'left',
  isTwoHanded: true,
};

/** Uses every column: a draft, a failure with details, and a report with a queued correction. */
async function addAnalyses(driver: StoreDriver): Promise<void> {
  const { analyzer, network } = driver.phone;
  await driver.addDraft(SERVE, 180_000);

  analyzer.error = new AnalysisError('setup_mismatch', 'The left arm swings.', {
    details: { setupMismatch: { field: 'hittingHand', suggestedValue: 'left' } },
  });
  await driver.runAnalysis(await driver.addDraft(SERVE, VIDEO_DURATION_MS), 'failed');
  analyzer.error = null;

  analyzer.faultIds = ['backhand_drive_rear_weight'];
  const analysisId = await driver.addDraft(BACKHAND, VIDEO_DURATION_MS);
  await driver.runAnalysis(analysisId, 'done', { playerPoint: { x: 0.5, y: 0.4, tMs: 0 } });
  network.setOnline(false);
  await driver.runAnalysis(analysisId, 'queued', {
    angle: 'front',
    contactSelection: { kind: 'frame', tMs: 1_000 },
  });
}

/** Writes a database of the current schema and its expected content. It overwrites no fixture. */
async function generateDatabaseFixture(): Promise<void> {
  const driver = new StoreDriver(await FakePhone.create());
  await driver.state.loadAnalyses();
  await addAnalyses(driver);

  const jsonPath = `${FIXTURE_PATH}.json`;
  const json = await format(JSON.stringify(await readDatabaseContent(driver.state)), {
    ...(await resolveConfig(jsonPath)),
    filepath: jsonPath,
  });
  const databaseContent = driver.phone.database.exportFile();
  // An empty queue stops the retry timer, which lets the process exit.
  await driver.state.deleteAllAnalyses();
  await writeFile(`${FIXTURE_PATH}.sqlite`, databaseContent, { flag: 'wx' });
  await writeFile(jsonPath, json, { flag: 'wx' });
}

generateDatabaseFixture().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
