/** The script of the 3D page. It runs in a web view, and `npm run build-terrain-page` bundles it with maplibre-gl. */
import { Map as MapLibreMap } from 'maplibre-gl';
import type { TerrainCommand } from '../services/terrain-view';
import { emitEvent, subscribeToCommands } from './bridge';
import { createCameraControl, MAX_PITCH_DEG, toCameraOptions } from './camera-control';
import { createMapStyle, replaceMapTiles } from './map-style';
import { createOverlays } from './overlays';
import { resolveTile } from './tile-protocol';

/** More pixels than this cost battery and add no visible detail to raster tiles. */
const MAX_PIXEL_RATIO = 2;

type StartCommand = Extract<TerrainCommand, { type: 'start' }>;
type CommandHandler = (command: Exclude<TerrainCommand, StartCommand>) => void;

/** Resolves once the map accepts sources and layers. */
async function startViewer({ camera, elevation }: StartCommand): Promise<CommandHandler> {
  const map = new MapLibreMap({
    ...toCameraOptions(camera),
    container: 'map',
    style: createMapStyle(elevation),
    maxPitch: MAX_PITCH_DEG,
    maxZoom: 17,
    pixelRatio: Math.min(MAX_PIXEL_RATIO, devicePixelRatio),
    attributionControl: false,
  });
  const overlays = createOverlays(map);
  const cameraControl = createCameraControl(map, camera);
  void map.once('idle', () => emitEvent({ type: 'drawn' }));
  await map.once('style.load');

  return function handleCommand(command) {
    switch (command.type) {
      case 'setMapTiles':
        return replaceMapTiles(map, command.maxZoom);
      case 'setLines':
        return overlays.setLines(command.lineIds, command.changedLines);
      case 'setPins':
        return overlays.setPins(command.pins);
      case 'setPosition':
        return overlays.setPosition(command.position);
      case 'moveCamera':
        return cameraControl.moveCamera(command.command);
      case 'startFlight':
        return cameraControl.startFlight(command.segments);
      case 'stopFlight':
        return cameraControl.stopFlight();
      case 'resolveTile':
        return resolveTile(map, command.requestId, command.base64);
    }
  };
}

function hasWebGl(): boolean {
  const canvas = document.createElement('canvas');
  return (canvas.getContext('webgl2') ?? canvas.getContext('webgl')) !== null;
}

let pendingHandler: Promise<CommandHandler> | undefined;

subscribeToCommands((command) => {
  if (command.type === 'start') pendingHandler = startViewer(command);
  else
    pendingHandler
      ?.then((handleCommand) => handleCommand(command))
      .catch(() => emitEvent({ type: 'failed', failure: 'crash' }));
});

emitEvent(hasWebGl() ? { type: 'ready' } : { type: 'failed', failure: 'webgl' });
