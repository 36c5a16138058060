import { beforeEach, expect, it, jest } from '@jest/globals';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import type { PickedFile } from '../services/file-picker';
import { createExpoMbtilesReader } from './expo-mbtiles-reader';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const original = new File(Paths.document, 'alps.mbtiles');
const copyDirectory = new Directory(Paths.cache, 'mbtiles');

function openOriginal() {
  return createExpoMbtilesReader().openDatabase({ uri: original.uri } as PickedFile);
}

beforeEach(() => {
  original.write(Uint8Array.of(1, 2, 3));
  jest.mocked(openDatabaseAsync).mockResolvedValue({ closeAsync: async () => {} } as never);
});

it('opens a copy of the picked file', async () => {
  await openOriginal();

  const [name, , directoryUri] = jest.mocked(openDatabaseAsync).mock.lastCall!;
  expect(directoryUri).toBe(copyDirectory.uri);
  expect(await new File(copyDirectory, name).bytes()).toEqual(Uint8Array.of(1, 2, 3));
});

it('deletes the copy and keeps the original when the database closes', async () => {
  await (await openOriginal()).closeDatabase();

  expect([copyDirectory.exists, original.exists]).toEqual([false, true]);
});

it('deletes the copy when the database does not open', async () => {
  jest.mocked(openDatabaseAsync).mockRejectedValue(new Error('unable to open database file'));

  await expect(openOriginal()).rejects.toThrow('unable to open');
  expect(copyDirectory.exists).toBe(false);
});
