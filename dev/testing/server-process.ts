/** Script paths are relative to the repository root, which is the working directory of every npm script. */
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';

const POLL_INTERVAL_MS = 100;
const TSX_ARGUMENTS = ['--import', 'tsx'];

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Rejects if the exit code is not 0. */
export function runScript(scriptArguments: string[], environment: Record<string, string>) {
  const env = { ...process.env, ...environment };
  return promisify(execFile)(process.execPath, [...TSX_ARGUMENTS, ...scriptArguments], { env });
}

/** Starts a server on a free loopback port, and resolves when it answers. */
export async function startServerProcess(scriptPath: string, environment: Record<string, string>) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const env = { ...process.env, HOST: '127.0.0.1', PORT: String(port), LOG_LEVEL: 'warn', ...environment };
  const child = spawn(process.execPath, [...TSX_ARGUMENTS, scriptPath], {
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');
  while (!(await fetch(`${url}/health`).catch(() => null))) {
    if (child.exitCode !== null) throw new Error(`${scriptPath} exited with code ${child.exitCode}`);
    await setTimeout(POLL_INTERVAL_MS);
  }

  /** Resolves to the exit code. */
  async function stopServer(): Promise<number | null> {
    child.kill('SIGTERM');
    await exit;
    return child.exitCode;
  }

  return { url, stopServer };
}
