import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, it } from 'vitest';
import { bundleScript } from '../../testing/bundle-script';
import { scaleRunCount } from '../../testing/run-count';
import { INPUT_FILE_NAME } from '../file-device';
import { ACCEPTED_FILES, generateRepetitiveFile, REFUSED_BACKUPS, REFUSED_FILES } from './large-inputs';

const MAX_MEMORY_GROWTH_MIB = 320;

let bundlePath;

beforeAll(async () => {
  bundlePath = await bundleScript(new URL('reader-process.ts', import.meta.url));
});

/** Resolves to the refusal. It fails if the process exceeds the memory limit or logs an unexpected error. */
async function readWithinMemoryLimit(operationName, content, annotate) {
  const directory = mkdtempSync(join(tmpdir(), 'tarnway-memory-'));
  writeFileSync(join(directory, INPUT_FILE_NAME), content);
  // A process inherits the peak memory of its parent, so a small shell is the parent.
  const shellArguments = ['-c', '"$@" || exit', 'sh', process.execPath, bundlePath, operationName, directory];
  const { stdout, stderr } = await promisify(execFile)('/bin/sh', shellArguments, {
    env: { NODE_ENV: 'test' },
  }).finally(() => rmSync(directory, { recursive: true }));
  const { refusal, memoryGrowthMib } = JSON.parse(stdout);
  await annotate(`${memoryGrowthMib} MiB`);
  expect(stderr).toBe('');
  expect(memoryGrowthMib).toBeLessThanOrEqual(MAX_MEMORY_GROWTH_MIB);
  return refusal;
}

describe('a track file at the size limit', () => {
  it.for(ACCEPTED_FILES)('is read in bounded memory: $name', async ({ createContent }, { annotate }) => {
    expect(await readWithinMemoryLimit('previewFile', createContent(), annotate)).toBeNull();
  });

  it.for(REFUSED_FILES)('is refused in bounded memory: $name', async ({ createContent, message }, { annotate }) => {
    expect(await readWithinMemoryLimit('previewFile', createContent(), annotate)).toContain(message);
  });

  const seeds = Array.from({ length: scaleRunCount(4) }, (_, index) => index + 1);
  it.for(seeds)('takes bounded memory with a random part repeated, seed %i', async (seed, { annotate }) => {
    await readWithinMemoryLimit('previewFile', generateRepetitiveFile(seed), annotate);
  });
});

describe('an oversized backup', () => {
  it.for(REFUSED_BACKUPS)('is refused in bounded memory: $name', async ({ createContent, message }, { annotate }) => {
    expect(await readWithinMemoryLimit('restoreBackup', createContent(), annotate)).toContain(message);
  });
});
