import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { randomLcg } from 'd3-random';
import type { OperationName } from './operations';

interface KillPoint {
  /** Counts the writes to the database and to files, from 1. */
  stepNumber: number;
  /**
   * If null, the child kills itself exactly after the step. Otherwise the parent does so this much later, while the
   * child runs on, so that the signal can arrive inside a statement.
   */
  delayMs: number | null;
}

export interface ChildRequest {
  operationName: OperationName;
  directory: string;
  /** Without one, the operation completes. */
  killPoint?: KillPoint;
}

export type ChildMessage =
  { type: 'fix'; timeMs: number } | { type: 'killRequest' } | { type: 'completion'; stepCount: number };

const MAX_KILL_DELAY_MS = 3;

/** Picks a seeded random step in each of `killCount` equal intervals. No step gets two kills without a delay. */
export function generateKillPoints(stepCount: number, killCount: number, seed: number): KillPoint[] {
  const getRandom = randomLcg(seed);
  let lastExactStepNumber = 0;
  return Array.from({ length: killCount }, (_, index) => {
    const stepNumber = 1 + Math.floor(((index + getRandom()) * stepCount) / killCount);
    const isExact = index % 2 === 0 && stepNumber > lastExactStepNumber;
    if (isExact) lastExactStepNumber = stepNumber;
    return { stepNumber, delayMs: isExact ? null : MAX_KILL_DELAY_MS * getRandom() ** 2 };
  });
}

/** Unlike a timer, it can wait for a fraction of a millisecond. */
function blockThread(durationMs: number): void {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, durationMs);
}

/** Rejects unless the process ends as requested: by SIGKILL with a `killPoint`, and with code 0 without one. */
export async function runChild(bundlePath: string, request: ChildRequest) {
  const child = spawn(process.execPath, [bundlePath, JSON.stringify(request)], {
    env: { NODE_ENV: 'test' },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(child, 'close');
  const result = { acknowledgedTimesMs: [] as number[], stepCount: 0 };

  function killChild({ delayMs }: KillPoint): void {
    blockThread(delayMs ?? 0);
    child.kill('SIGKILL');
  }

  for await (const line of createInterface({ input: child.stdout })) {
    const message: ChildMessage = JSON.parse(line);
    if (message.type === 'fix') result.acknowledgedTimesMs.push(message.timeMs);
    else if (request.killPoint) killChild(request.killPoint);
    else if (message.type === 'completion') result.stepCount = message.stepCount;
  }
  const [exitCode, signal] = await exit;
  if (request.killPoint ? signal !== 'SIGKILL' : exitCode !== 0) {
    throw new Error(`child ended with exitCode ${exitCode} and signal ${signal}, request: ${JSON.stringify(request)}`);
  }
  return result;
}
