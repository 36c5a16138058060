import { createSqlJsDriver } from '@tarnway/dev/testing/sql-js-driver';
import { expect, it } from 'vitest';
import { applyMigrations } from './migrate';

const CREATE_TABLE = ['CREATE TABLE items (name TEXT)', "INSERT INTO items VALUES ('first')"];
const ADD_COLUMN = ['ALTER TABLE items ADD size INTEGER DEFAULT 1'];

it('applies only the pending migrations', async () => {
  const driver = await createSqlJsDriver();
  await applyMigrations(driver, [CREATE_TABLE]);

  await applyMigrations(driver, [CREATE_TABLE, ADD_COLUMN]);

  expect(await driver.executeSql('SELECT * FROM items')).toEqual([['first', 1]]);
});

it('leaves no part of a failed migration', async () => {
  const driver = await createSqlJsDriver();

  await expect(applyMigrations(driver, [CREATE_TABLE, [...ADD_COLUMN, 'INVALID']])).rejects.toThrow();

  expect(await driver.executeSql('SELECT * FROM items, pragma_user_version')).toEqual([['first', 1]]);
});

it('refuses a database of a later version', async () => {
  const driver = await createSqlJsDriver();
  await applyMigrations(driver, [CREATE_TABLE, ADD_COLUMN]);

  await expect(applyMigrations(driver, [CREATE_TABLE])).rejects.toThrow('user_version must be at most 1, got 2');
});
