/** Usage: reader-process OPERATION DIRECTORY. Hands the app one file, and prints a `ReadResult` as JSON. */
import { openSync, readSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { UserError } from '@tarnway/frontend/features/errors/user-error';
import type { PickedFile } from '@tarnway/frontend/services/file-picker';
import { INPUT_FILE_NAME, openFileDevice } from '../file-device';

interface ReadResult {
  /** The message for the user, or null if the app accepted the file. */
  refusal: string | null;
  /** The peak resident size of the process, less its size after the app started. */
  memoryGrowthMib: number;
}

/** Like a file on a phone, it takes no memory until it is read. */
function openPickedFile(filePath: string): PickedFile {
  const descriptor = openSync(filePath, 'r');
  return {
    name: INPUT_FILE_NAME,
    uri: filePath,
    byteCount: statSync(filePath).size,
    async readBytes(offset, byteCount) {
      const bytes = new Uint8Array(byteCount);
      return bytes.subarray(0, readSync(descriptor, bytes, 0, byteCount, offset));
    },
  };
}

const [operationName, directory = ''] = process.argv.slice(2);
const { runtime, standIns } = await openFileDevice(directory).startApp();

async function previewFile(): Promise<string | null> {
  await runtime.fileImport.pickFile();
  const state = runtime.fileImport.store.getState();
  return state.step === 'failed' ? state.message : null;
}

async function restoreBackup(): Promise<string | null> {
  try {
    await runtime.userData.restoreData();
    return null;
  } catch (error) {
    if (error instanceof UserError) return error.message;
    throw error;
  }
}

standIns.filePicker.setNextFile(openPickedFile(join(directory, INPUT_FILE_NAME)));
const startKib = process.memoryUsage.rss() / 1024;
const refusal = await (operationName === 'restoreBackup' ? restoreBackup() : previewFile());
const memoryGrowthMib = Math.round((process.resourceUsage().maxRSS - startKib) / 1024);
console.log(JSON.stringify({ refusal, memoryGrowthMib } satisfies ReadResult));
