/** The browser preview: the app in a phone frame, beside the controls of its stand-ins. */
import '@expo/metro-runtime';
import { createExpoSqlDriver } from '@tarnway/frontend/adapters/expo-sql-driver';
import { App } from '@tarnway/frontend/App';
import { createRuntimeLoader } from '@tarnway/frontend/features/runtime-loader';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { enableScreens } from 'react-native-screens';
import { createBrowserFilePicker } from './browser/browser-file-picker';
import { createBrowserFileStorage } from './browser/browser-file-storage';
import { createBrowserMbtilesReader } from './browser/browser-mbtiles-reader';
import { IframeTerrainView } from './browser/IframeTerrainView';
import { LeafletMapView } from './browser/leaflet-map/LeafletMapView';
import { navigationRef } from './browser/navigation-ref';
import { PhoneFrame } from './browser/PhoneFrame';
import { readPreviewConfiguration } from './browser/preview-store';
import './browser/preview.css';
import { ControlPanel } from './control-panel/ControlPanel';
import { TILE_SERVER_PORT } from './ports';
import { enableAutoWalk } from './sample-day/auto-walk';
import { createGeneratedTileCatalog } from './stand-ins/generated-tile-catalog';
import { createStandIns } from './stand-ins/stand-ins';

// Detaches inactive tabs, as on a phone.
enableScreens();

const standIns = createStandIns(localStorage, (url, init) => fetch(url, init));

const loadRuntime = createRuntimeLoader({
  ...standIns,
  configuration: readPreviewConfiguration(),
  tileCatalog: createGeneratedTileCatalog(`http://${location.hostname}:${TILE_SERVER_PORT}`),
  generateId: randomUUID,
  filePicker: createBrowserFilePicker(standIns.filePicker),
  fileStorage: standIns.disk.wrapFileStorage(createBrowserFileStorage()),
  mbtilesReader: createBrowserMbtilesReader(),
  sqlDriver: standIns.disk.wrapSqlDriver(createExpoSqlDriver()),
  MapView: LeafletMapView,
  TerrainView: IframeTerrainView,
});

// `App` reports a failed start.
loadRuntime().then(
  (runtime) => enableAutoWalk(runtime, standIns),
  () => undefined,
);

registerRootComponent(function Preview() {
  return (
    <div className="preview">
      <PhoneFrame standIns={standIns}>
        <App loadRuntime={loadRuntime} navigationRef={navigationRef} />
      </PhoneFrame>
      <ControlPanel standIns={standIns} loadRuntime={loadRuntime} />
    </div>
  );
});
