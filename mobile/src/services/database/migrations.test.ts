import { MEASUREMENT_NAMES } from '@sideon/core/metrics/types';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { MIGRATIONS } from './migrations';

import { createPhone, type HeadlessApp, launchApp, waitUntilIdle } from '~test/app/launchApp';
import { SqlJsDatabase } from '~test/fakes/SqlJsDatabase';
import { readDatabaseContent } from '~test/fixtures/readDatabaseContent';

const SCHEMA_VERSIONS = MIGRATIONS.map((_migration, index) => index + 1);

function readFixture(fileName: string): Buffer {
  return readFileSync(path.join(__dirname, '../../../../test/fixtures', fileName));
}

function selectSchema(database: SqlJsDatabase): Promise<unknown[]> {
  return database.getAllAsync('SELECT name, sql FROM sqlite_schema ORDER BY name', []);
}

describe.each(SCHEMA_VERSIONS)('a database written with schema version %d', (version) => {
  let app: HeadlessApp;

  beforeEach(async () => {
    const phone = await createPhone(readFixture(`schema-${version}.sqlite`));
    phone.network.setOnline(false);
    app = await launchApp(phone);
  });

  it('opens whole', async () => {
    const expectedContent = JSON.parse(readFixture(`schema-${version}.json`).toString());

    expect(await readDatabaseContent(app.state)).toMatchObject(expectedContent);
  });

  it('ends up with the schema of a new installation', async () => {
    const newApp = await launchApp();

    expect(await selectSchema(app.phone.database)).toEqual(
      await selectSchema(newApp.phone.database)
    );
  });

  it('has every measurement that the current release reads', async () => {
    const { completed } = await app.state.loadResults(app.state.analyses[0].id);

    expect(Object.keys(completed!.stroke.measurements)).toEqual(
      expect.arrayContaining([...MEASUREMENT_NAMES])
    );
  });

  it('gets its queued report', async () => {
    app.phone.network.setOnline(true);
    await waitUntilIdle();

    expect(app.getStatuses()).toEqual(['done', 'failed', 'draft']);
  });
});
