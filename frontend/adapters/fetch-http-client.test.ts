import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, it, onTestFinished } from 'vitest';
import { createFetchHttpClient } from './fetch-http-client';

const { sendRequest } = createFetchHttpClient(fetch, { 'User-Agent': 'Tarnway/1.0.0' });

async function startServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

it('sends the default headers', async () => {
  const url = await startServer((request, response) => response.end(request.headers['user-agent']));

  const { body } = await sendRequest({ url, timeoutMs: 30_000 });

  expect(new TextDecoder().decode(body)).toBe('Tarnway/1.0.0');
});

it('times out while the body is incomplete', async () => {
  const url = await startServer((_request, response) => response.write('partial'));

  await expect(sendRequest({ url, timeoutMs: 100 })).rejects.toMatchObject({ reason: 'timeout' });
});

it('distinguishes an abort from a timeout', async () => {
  const abortController = new AbortController();
  const url = await startServer(() => abortController.abort());

  const response = sendRequest({ url, timeoutMs: 30_000, signal: abortController.signal });

  await expect(response).rejects.toMatchObject({ reason: 'aborted' });
});

it('reports a closed connection as a network error', async () => {
  const url = await startServer((request) => request.destroy());

  await expect(sendRequest({ url, timeoutMs: 30_000 })).rejects.toMatchObject({ reason: 'network' });
});
