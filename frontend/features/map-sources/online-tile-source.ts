import { fillUrlTemplate } from '@tarnway/core/tiles/url-template';
import type { HttpClient } from '../../services/http-client';
import type { TileSource } from '../../services/tile-source';
import { requestTile } from './request-tile';

export function createOnlineTileSource(httpClient: HttpClient, urlTemplate: string): TileSource {
  return {
    async getTile(z, x, y) {
      const response = await requestTile(httpClient, fillUrlTemplate(urlTemplate, { z, x, y }));
      return response.type === 'image' ? response.bytes : null;
    },
    // No `tileCachePath`: with it, iOS stores error pages as tiles and Android waits 500 ms for each tile.
    getNativeOverlayProps: () => ({ urlTemplate }),
  };
}
