/** A development build: the phone's own adapters, with stand-ins for the outside services. */
import { createPhoneServices } from '@tarnway/frontend/adapters/phone-services';
import { createRuntimeLoader, type RuntimeLoader } from '@tarnway/frontend/features/runtime-loader';
import { registerApp } from '@tarnway/frontend/register-app';
import Constants from 'expo-constants';
import { BACKEND_PORT, TILE_SERVER_PORT } from './ports';
import { createGeneratedTileCatalog } from './stand-ins/generated-tile-catalog';
import { createStandIns } from './stand-ins/stand-ins';
import { createMemoryStateStorage } from './stand-ins/stand-in-store';

// `localhost` on a phone is the phone, so the dev servers are addressed like the bundler.
const hostUri = Constants.expoConfig?.hostUri;
if (!hostUri) throw new Error('expoConfig.hostUri is missing: load the development build from `npm run dev`');
const { hostname } = new URL(`http://${hostUri}`);

const phoneServices = createPhoneServices(() => loadRuntime());
const { activityUploaders, billing } = createStandIns(createMemoryStateStorage(), fetch);

const loadRuntime: RuntimeLoader = createRuntimeLoader({
  ...phoneServices,
  activityUploaders,
  billing,
  configuration: { ...phoneServices.configuration, backendUrl: `http://${hostname}:${BACKEND_PORT}` },
  tileCatalog: createGeneratedTileCatalog(`http://${hostname}:${TILE_SERVER_PORT}`),
});

registerApp(loadRuntime);
