import { BackupError } from '@tarnway/core/backup/backup-error';
import { parseJsonLines } from '@tarnway/core/backup/json-lines';
import { findZipEntry } from '@tarnway/core/backup/zip-directory';
import { readZipEntry } from '@tarnway/core/backup/zip-reader';
import type { ByteSource, ProgressCallback } from '@tarnway/core/formats/types';
import { describeIssues } from '@tarnway/core/validation/parse-input';
import * as v from 'valibot';
import {
  BACKUP_VERSION,
  contentLineSchema,
  DATA_FILE_NAME,
  headerLineSchema,
  type BackupLine,
  type LineOfKind,
} from './backup-format';

function assertHeader(value: unknown): void {
  const { success, output: header } = v.safeParse(headerLineSchema, value);
  if (!success) throw new BackupError('damaged', `${DATA_FILE_NAME} does not start with a header line`);
  if (header.version > BACKUP_VERSION) {
    throw new BackupError('newerVersion', `version must be at most ${BACKUP_VERSION}, got ${header.version}`);
  }
}

export type BackupReader = Awaited<ReturnType<typeof openBackup>>;

/** Returns a cursor over the validated lines after the header. Only `assertEnd` proves that they were undamaged. */
export async function openBackup(source: ByteSource, onProgress: ProgressCallback) {
  const entry = await findZipEntry(source, DATA_FILE_NAME);
  if (!entry) throw new BackupError('notBackup', `archive has no entry ${DATA_FILE_NAME}`);
  const values = parseJsonLines(readZipEntry(source, entry, onProgress));
  assertHeader((await values.next()).value);

  async function readNextLine(): Promise<BackupLine | null> {
    const { done, value } = await values.next();
    if (done) return null;
    const { output: line, issues } = v.safeParse(contentLineSchema, value, { abortEarly: true });
    if (issues) throw new BackupError('damaged', `line has an invalid ${describeIssues(issues)}`);
    return line;
  }

  let nextLine = await readNextLine();

  /** Yields the lines of `kind` at the cursor, up to the first line of another kind. */
  async function* readLines<Kind extends BackupLine['kind']>(kind: Kind, maxLineCount = Infinity) {
    for (let lineCount = 1; nextLine?.kind === kind; lineCount++) {
      if (lineCount > maxLineCount)
        throw new BackupError('tooLarge', `more than ${maxLineCount} lines of kind ${kind}`);
      const line = nextLine as LineOfKind<Kind>;
      nextLine = await readNextLine();
      yield line;
    }
  }

  async function requireLine<Kind extends BackupLine['kind']>(kind: Kind): Promise<LineOfKind<Kind>> {
    for await (const line of readLines(kind)) return line;
    throw new BackupError('damaged', `line kind must be ${kind}, got ${nextLine?.kind}`);
  }

  async function assertEnd(): Promise<void> {
    await requireLine('end');
    if (nextLine) throw new BackupError('damaged', `a line of kind ${nextLine.kind} follows the end line`);
  }

  return { readLines, requireLine, assertEnd };
}
