import { createSqlJsDriver } from '@tarnway/dev/testing/sql-js-driver';
import { expect, it } from 'vitest';
import { openDatabase } from './database';

async function openTestDatabase() {
  const database = await openDatabase(await createSqlJsDriver());
  await database.runQuery(({ executeSql }) => executeSql('CREATE TABLE items (name TEXT)'));
  const insertItem = (name, shouldFail = false) =>
    database.runTransaction(async ({ executeSql }) => {
      await executeSql('INSERT INTO items VALUES (?)', [name]);
      if (shouldFail) throw new Error('callback failed');
    });
  const listItems = async () =>
    (await database.runQuery(({ executeSql }) => executeSql('SELECT name FROM items'))).flat();
  return { database, insertItem, listItems };
}

it('rolls back only the failed one of three overlapping transactions', async () => {
  const { insertItem, listItems } = await openTestDatabase();

  await Promise.allSettled([insertItem('first'), insertItem('second', true), insertItem('third')]);

  expect(await listItems()).toEqual(['first', 'third']);
});

it('reports SQLITE_FULL and keeps the committed rows', async () => {
  const { database, insertItem, listItems } = await openTestDatabase();
  await insertItem('first');
  await database.runQuery(({ executeSql }) => executeSql('PRAGMA max_page_count = 1'));

  await expect(insertItem('x'.repeat(100_000))).rejects.toThrow('disk is full');

  expect(await listItems()).toEqual(['first']);
});

it('enforces foreign keys', async () => {
  const { database } = await openTestDatabase();

  expect(await database.runQuery(({ executeSql }) => executeSql('PRAGMA foreign_keys'))).toEqual([[1]]);
});
