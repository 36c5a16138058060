/** Usage: inspect-file FILE. Prints what the app reads from a route file, or its refusal with exit code 1. */
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { runCommand } from '@tarnway/backend/scripts/run-command';
import { computeLineLengthM } from '@tarnway/core/formats/file-line';
import { readPickedFile } from '@tarnway/frontend/features/file-import/read-picked-file';
import '@tarnway/frontend/i18n/setup';
import { createMemoryFile } from '../stand-ins/fake-file-picker';

async function inspectFile(filePath: string) {
  const bytes = await readFile(filePath);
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

await runCommand(async () => {
  const [filePath, ...extraArguments] = parseArgs({ allowPositionals: true }).positionals;
  if (!filePath || extraArguments.length > 0) throw new Error('usage: inspect-file FILE');
  console.log(JSON.stringify(await inspectFile(filePath)));
});
