import { writeSync } from 'node:fs';
import type { ChildMessage, ChildRequest } from './child-runner';
import { openFileDevice } from '../file-device';
import { OPERATIONS } from './operations';

const { operationName, directory, killPoint }: ChildRequest = JSON.parse(process.argv[2] ?? '');
let stepCount = 0;

/** Synchronous, so that a kill cannot discard a buffered message. */
function sendMessage(message: ChildMessage): void {
  writeSync(process.stdout.fd, `${JSON.stringify(message)}\n`);
}

function countStep(): void {
  if (++stepCount !== killPoint?.stepNumber) return;
  if (killPoint.delayMs === null) process.kill(process.pid, 'SIGKILL');
  else sendMessage({ type: 'killRequest' });
}

const device = openFileDevice(directory, countStep);
await OPERATIONS[operationName](device, (timeMs) => sendMessage({ type: 'fix', timeMs }));
sendMessage({ type: 'completion', stepCount });
// An open input keeps the process alive until the parent's signal arrives.
if (killPoint) process.stdin.resume();
