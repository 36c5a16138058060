import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { randomLcg } from 'd3-random';
import { build } from 'esbuild';
import type { OperationName } from './operations';

interface KillPoint {
  /** Counts the writes to the database and to files, from 1. */
  stepNumber: number;
  /** The child's signal arrives exactly after the step. The parent's arrives later, possibly inside a statement. */
  sender: 'child' | 'parent';
}

export interface ChildRequest {
  operationName: OperationName;
  directory: string;
  /** Without one, the operation completes. */
  killPoint?: KillPoint;
}

export type ChildMessage =
  { type: 'fix'; timeMs: number } | { type: 'killRequest' } | { type: 'completion'; stepCount: number };

/** `outputDirectory` must be inside the repository, where the external packages resolve. */
export async function bundleChild(outputDirectory: string): Promise<string> {
  const outfile = join(outputDirectory, 'child.mjs');
  await build({
    entryPoints: [join(import.meta.dirname, 'child-main.ts')],
    outfile,
    bundle: true,
    minify: true,
    platform: 'node',
    format: 'esm',
    external: ['libsql', 'sql.js'],
  });
  return outfile;
}

/** Divides the steps into `killCount` equal intervals, and picks a seeded random step in each. */
export function generateKillPoints(stepCount: number, killCount: number, seed: number): KillPoint[] {
  const getRandom = randomLcg(seed);
  return Array.from({ length: killCount }, (_, index) => ({
    stepNumber: 1 + Math.floor(((index + getRandom()) * stepCount) / killCount),
    sender: index % 2 === 0 ? 'child' : 'parent',
  }));
}

/** Rejects unless the process ends as requested: by SIGKILL with a `killPoint`, and with code 0 without one. */
export async function runChild(bundlePath: string, request: ChildRequest) {
  const child = spawn(process.execPath, [bundlePath, JSON.stringify(request)], {
    env: { NODE_ENV: 'test' },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(child, 'close');
  const result = { acknowledgedTimesMs: [] as number[], stepCount: 0 };
  for await (const line of createInterface({ input: child.stdout })) {
    const message: ChildMessage = JSON.parse(line);
    if (message.type === 'fix') result.acknowledgedTimesMs.push(message.timeMs);
    else if (request.killPoint) child.kill('SIGKILL');
    else if (message.type === 'completion') result.stepCount = message.stepCount;
  }
  const [exitCode, signal] = await exit;
  if (request.killPoint ? signal !== 'SIGKILL' : exitCode !== 0) {
    throw new Error(`child ended with exitCode ${exitCode} and signal ${signal}, request: ${JSON.stringify(request)}`);
  }
  return result;
}
