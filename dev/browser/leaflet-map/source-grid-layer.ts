import { MAX_CAMERA_ZOOM } from '@tarnway/core/map/camera';
import type { TileLayer } from '@tarnway/frontend/services/tile-source';
import { GridLayer, type Coords, type DoneCallback } from 'leaflet';

/** Draws the tiles of `TileSource.getTile`. For tests, each drawn tile has `data-tile-kind` and `data-tile="z/x/y"`. */
export class SourceGridLayer extends GridLayer {
  private readonly tileLayer: TileLayer;

  constructor(tileLayer: TileLayer) {
    super({ minZoom: tileLayer.minZoom, maxNativeZoom: tileLayer.maxNativeZoom, maxZoom: MAX_CAMERA_ZOOM });
    this.tileLayer = tileLayer;
  }

  protected override createTile(coords: Coords, done: DoneCallback): HTMLElement {
    const element = document.createElement('div');
    this.loadTile(element, coords).then(() => done(undefined, element), done);
    return element;
  }

  private async loadTile(element: HTMLElement, { z, x, y }: Coords): Promise<void> {
    const bytes = await this.tileLayer.source.getTile(z, x, y);
    if (!bytes) return;
    const image = new Image();
    image.alt = '';
    image.dataset.tileKind = this.tileLayer.kind;
    image.dataset.tile = `${z}/${x}/${y}`;
    image.src = URL.createObjectURL(new Blob([bytes.slice()]));
    try {
      await image.decode();
      element.append(image);
    } finally {
      URL.revokeObjectURL(image.src);
    }
  }
}
