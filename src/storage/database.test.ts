import { createMemoryDatabase } from '../../tests/support/memoryDatabase';
import { createDatabase } from './database';

async function openNumberTable() {
  const file = await createMemoryDatabase('CREATE TABLE numbers (value ANY UNIQUE) STRICT');
  const database = createDatabase(await file.openConnection());
  const listValues = () => file.queryRows('SELECT value FROM numbers').map((row) => row.value);
  return { database, listValues };
}

function insertValues(database, ...values) {
  return database.transact(async (sql) => {
    for (const value of values) await sql.run('INSERT INTO numbers VALUES (?)', [value]);
  });
}

it('keeps overlapping transactions when one between them fails', async () => {
  const { database, listValues } = await openNumberTable();

  await Promise.allSettled([
    insertValues(database, 1),
    insertValues(database, 2, 1),
    insertValues(database, 3),
  ]);

  expect(listValues()).toEqual([1, 3]);
});

it('never reads the uncommitted rows of a transaction', async () => {
  const { database } = await openNumberTable();

  insertValues(database, 1, 2, 1).catch(() => {});

  expect(await database.read((sql) => sql.getAll('SELECT value FROM numbers'))).toEqual([]);
});

it("reports SQLite's own full-disk error as diskFull", async () => {
  const { database } = await openNumberTable();
  await database.read((sql) => sql.execute('PRAGMA max_page_count = 4'));

  await expect(insertValues(database, 'x'.repeat(100_000))).rejects.toMatchObject({ code: 'diskFull' });
});
