import type { LatLon } from '@tarnway/core/geo/types';
import type { CustomSource } from '@tarnway/core/tiles/custom-source';
import { getMaxZoom } from '@tarnway/core/tiles/map-source';
import { readTileSize, toTileDataUri } from '@tarnway/core/tiles/tile-image';
import { getTileAt } from '@tarnway/core/tiles/tile-range';
import type { MapSource } from '@tarnway/core/tiles/types';
import { fillUrlTemplate, findUrlTemplateProblem, normalizeUrlTemplate } from '@tarnway/core/tiles/url-template';
import { t } from 'i18next';
import type { Services } from '../../services/services';
import { UserError } from '../errors/user-error';
import { ignoreDiskFull } from '../errors/ignore-disk-full';
import { requestTile } from './request-tile';

const PREVIEW_ZOOM = 14;
const THUMBNAIL_DIRECTORY = 'cache/map-thumbnails';

/** A preview tile of water or ice is far smaller than the average. */
const MIN_AVERAGE_TILE_BYTE_COUNT = 15_000;

export interface SourcePreview {
  imageUri: string;
  /** The fields of a custom source that the preview determines. */
  fields: Pick<CustomSource, 'urlTemplate' | 'tileSize' | 'averageTileByteCount' | 'samplePosition'>;
}

export function createSourcePreviews({ httpClient, fileStorage }: Services) {
  const getThumbnailPath = (sourceId: string) => `${THUMBNAIL_DIRECTORY}/${sourceId}` as const;

  function requestPreviewTile(urlTemplate: string, position: LatLon, maxZoom: number) {
    return requestTile(httpClient, fillUrlTemplate(urlTemplate, getTileAt(position, Math.min(PREVIEW_ZOOM, maxZoom))));
  }

  /** Resolves to a data URI, or to null if the tile is neither cached nor reachable. */
  async function loadThumbnailUri(source: MapSource): Promise<string | null> {
    const cachedBytes = await fileStorage.readFile(getThumbnailPath(source.id));
    if (cachedBytes) return toTileDataUri(cachedBytes);
    const response = await requestPreviewTile(source.urlTemplate, source.samplePosition, getMaxZoom(source));
    if (response.type !== 'image') return null;
    await fileStorage.writeFile(getThumbnailPath(source.id), response.bytes).catch(ignoreDiskFull);
    return toTileDataUri(response.bytes);
  }

  /** Validates a typed address and loads its tile at `samplePosition`. Rejects with a `UserError`. */
  async function fetchPreview(address: string, samplePosition: LatLon, maxZoom: number): Promise<SourcePreview> {
    const urlTemplate = normalizeUrlTemplate(address);
    const problem = findUrlTemplateProblem(urlTemplate);
    if (problem) throw new UserError(t(`layers.custom.errors.${problem}`));
    const response = await requestPreviewTile(urlTemplate, samplePosition, maxZoom);
    if (response.type !== 'image') {
      throw new UserError(t(`layers.custom.errors.${response.type === 'absent' ? 'absent' : response.failure}`));
    }
    const tileSize = readTileSize(response.bytes);
    if (!tileSize) throw new UserError(t('layers.custom.errors.tileSize'));
    const averageTileByteCount = Math.max(response.bytes.length, MIN_AVERAGE_TILE_BYTE_COUNT);
    return {
      imageUri: toTileDataUri(response.bytes),
      fields: { urlTemplate, tileSize, averageTileByteCount, samplePosition },
    };
  }

  return {
    loadThumbnailUri,
    fetchPreview,
    deleteThumbnail: (sourceId: string) => fileStorage.deleteFile(getThumbnailPath(sourceId)),
    deleteAllThumbnails: () => fileStorage.deleteDirectory(THUMBNAIL_DIRECTORY),
  };
}
