import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI offline in a workspace and returns its standard output. */
export function runExpo(workspace: 'frontend' | 'dev', commandArguments: string[]): string {
  return execFileSync('npx', ['expo', ...commandArguments], {
    cwd: new URL(`../../${workspace}`, import.meta.url),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
  });
}
