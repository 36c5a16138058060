import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { TileAddress } from '@tarnway/core/tiles/types';
import { onTestFinished } from 'vitest';
import { createTestTileImage } from './test-tile-image';

type TileHandler = (response: ServerResponse, tile: TileAddress, requestIndex: number) => unknown;

export function sendTile(response: ServerResponse, tile: TileAddress): void {
  response.end(createTestTileImage(tile));
}

/** A loopback server for the current test. Assign `handleTile` to change its behavior. */
export async function startScriptedTileServer() {
  const script = { requestedPaths: [] as string[], handleTile: sendTile as TileHandler };
  const server = createServer(({ url = '' }, response) => {
    const [z = 0, x = 0, y = 0] = url.split('/').slice(-3).map(Number);
    script.handleTile(response, { z, x, y }, script.requestedPaths.push(url) - 1);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return Object.assign(script, { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}` });
}
