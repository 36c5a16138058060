import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, it } from 'vitest';

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '../..');
const CSV_HEADER = 'time,lat,lon,ele,accuracyM,speedMps';
const workingDirectory = mkdtempSync(path.join(tmpdir(), 'tarnway-'));

/** Runs `script` from a directory outside the project, with a relative path. */
function runScript(script, fileName, content) {
  if (content) writeFileSync(path.join(workingDirectory, fileName), content);
  const npmArguments = ['--prefix', PROJECT_DIRECTORY, 'run', '--silent', script, '--', fileName];
  return spawnSync('npm', npmArguments, { cwd: workingDirectory, encoding: 'utf8' });
}

afterAll(() => rmSync(workingDirectory, { recursive: true }));

it('inspects a file at a path relative to the shell', () => {
  const { stdout } = runScript('inspect-file', 'hut.gpx', '<gpx><wpt lat="47" lon="9"/></gpx>');
  expect(JSON.parse(stdout)).toEqual({ lines: [], waypointCount: 1 });
});

it('names a missing file in one line', () => {
  expect(runScript('inspect-file', 'missing.gpx')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/^.*no such file.*missing\.gpx.*\n$/),
  });
});

it('replays a CSV file whose times have no offset', () => {
  const content = `${CSV_HEADER}\n2024-05-01T10:00:00,47,9,,5,\n2024-05-01T10:01:00,47.001,9,,5,`;
  expect(JSON.parse(runScript('replay-fixes', 'walk.csv', content).stdout)).toMatchObject({ distanceM: 111.2 });
});

it('names an invalid CSV line and its column in one line', () => {
  expect(runScript('replay-fixes', 'invalid.csv', `${CSV_HEADER}\n2024-05-01T10:00:00Z,91,9,,5,`)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/^CSV line 2 has an invalid lat .*\n$/),
  });
});
