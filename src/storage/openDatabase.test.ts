import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createMemoryDatabase } from '../../tests/support/memoryDatabase';
import { launchTestApp } from '../../tests/support/testApp';
import { formatTimecode } from '../domain/timecode';
import { MIGRATIONS, openDatabase } from './openDatabase';

const SCHEMA_QUERY = 'SELECT name, sql FROM sqlite_schema ORDER BY name';

function readDump(version) {
  return readFileSync(path.join(__dirname, 'fixtures', `version${version}.sql`), 'utf8');
}

describe.each(MIGRATIONS.map((_, index) => index + 1))('a database of version %i', (version) => {
  it('gets the same schema as a new database', async () => {
    const oldFile = await createMemoryDatabase(readDump(version));
    const newFile = await createMemoryDatabase();

    await openDatabase(oldFile);
    await openDatabase(newFile);

    expect(oldFile.queryRows(SCHEMA_QUERY)).toEqual(newFile.queryRows(SCHEMA_QUERY));
  });
});

describe('the data of version 1', () => {
  async function launchOnDump() {
    const { services } = await launchTestApp({ initialSql: readDump(1) });
    const session = services.stores.session.getState().activeSession;
    return { services, session, markers: await services.markers.listMarkers(session.id) };
  }

  it('keeps the recording session with its sync sources', async () => {
    const { session } = await launchOnDump();
    expect(session).toMatchObject({
      projectName: 'Pilot',
      name: 'Day 1',
      frameRate: '29.97DF',
      recordingSinceMs: expect.any(Number),
      cameras: [{ source: { kind: 'photo' } }, { source: { kind: 'offset', offsetFrames: 30 } }],
    });
  });

  it('keeps every marker on its frames', async () => {
    const { markers } = await launchOnDump();
    const descriptions = markers.map(({ type, positions }) =>
      [type, ...positions.map(({ startFrames }) => formatTimecode(startFrames, '29.97DF'))].join(' '),
    );
    expect(descriptions).toEqual([
      'OK 13:59:59;29 09:00:09;29',
      'RANGE 14:00:09;29 09:00:20;29',
      'NG 14:00:29;29 09:00:40;28',
      'KEEP 14:00:39;28 09:00:50;28',
      'RANGE 14:00:51;28 09:01:03;00',
    ]);
  });

  it('keeps notes, range ends, deletions and origins', async () => {
    const { markers } = await launchOnDump();
    expect(markers).toMatchObject([
      { note: "Director's pick 良い 🎬\nSecond line" },
      { positions: [{ endFrames: 1511087 }, { endFrames: 971957 }] },
      { deletedAt: expect.any(Number) },
      { origin: 'watch' },
      { endMonotonicMs: null },
    ]);
  });

  it('keeps the settings', async () => {
    const { services } = await launchOnDump();
    expect(services.stores.settings.getState()).toMatchObject({ themeMode: 'light', defaultFrameRate: '24' });
  });

  it('keeps the export count', async () => {
    const { services } = await launchOnDump();
    expect(services.stores.entitlement.getState().freeExportsUsed).toBe(1);
  });
});

it('refuses a database from a newer version, and leaves it as it is', async () => {
  const file = await createMemoryDatabase('CREATE TABLE future (value); PRAGMA user_version = 99;');

  await expect(openDatabase(file)).rejects.toMatchObject({ code: 'databaseTooNew' });

  expect(file.queryRows(SCHEMA_QUERY).map((row) => row.name)).toEqual(['future']);
});

it('leaves no part of a migration that fails', async () => {
  const file = await createMemoryDatabase('CREATE TABLE settings (value);');

  await expect(openDatabase(file)).rejects.toMatchObject({ code: 'databaseUnavailable' });

  expect(file.queryRows(SCHEMA_QUERY).map((row) => row.name)).toEqual(['settings']);
});
