/** Usage: inspect-file FILE. Prints what the app reads from a route file, or its refusal with exit code 1. */
import { readFile } from 'node:fs/promises';
import { computeLineLengthM } from '@tarnway/core/formats/file-line';
import { UserError } from '@tarnway/frontend/features/errors/user-error';
import { readPickedFile, throwUnreadableFileError } from '@tarnway/frontend/features/file-import/read-picked-file';
import '@tarnway/frontend/i18n/setup';
import { createMemoryFile } from '../stand-ins/fake-file-picker';

async function inspectFile(filePath: string | undefined) {
  if (!filePath) throw new UserError('usage: inspect-file FILE');
  const bytes = await readFile(filePath).catch(throwUnreadableFileError);
  const { lines, waypoints } = await readPickedFile(createMemoryFile(filePath, bytes));
  return {
    lines: lines.map(({ name, points }) => ({
      name,
      pointCount: points.length,
      lengthM: Number(computeLineLengthM(points).toFixed(2)),
    })),
    waypointCount: waypoints.length,
  };
}

try {
  console.log(JSON.stringify(await inspectFile(process.argv[2])));
} catch (error) {
  if (!(error instanceof UserError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
