import { about } from './about';
import { activities } from './activities';
import { alerts } from './alerts';
import { common } from './common';
import { compass } from './compass';
import { coordinates } from './coordinates';
import { dashboard } from './dashboard';
import { fileImport } from './file-import';
import { gisTool } from './gis-tool';
import { guidance } from './guidance';
import { horizon } from './horizon';
import { layers } from './layers';
import { liveShare } from './live-share';
import { liveValues } from './live-values';
import { location } from './location';
import { map } from './map';
import { offlinePacks } from './offline-packs';
import { recording } from './recording';
import { routeSearch } from './route-search';
import { routes } from './routes';
import { sensors } from './sensors';
import { settings } from './settings';
import { subscription } from './subscription';
import { terrain } from './terrain';
import { tools } from './tools';
import { uploads } from './uploads';
import { userData } from './user-data';
import { waypoints } from './waypoints';

export const en = {
  about,
  activities,
  alerts,
  common,
  compass,
  coordinates,
  dashboard,
  fileImport,
  gisTool,
  guidance,
  horizon,
  layers,
  liveShare,
  liveValues,
  location,
  map,
  offlinePacks,
  recording,
  routeSearch,
  routes,
  sensors,
  settings,
  subscription,
  terrain,
  tools,
  uploads,
  userData,
  waypoints,
};
