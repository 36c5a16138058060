import type { AlertType } from '../../services/alert-player';
import arrival from './arrival.wav';
import offRoute from './off-route.wav';
import onRoute from './on-route.wav';
import warning from './warning.wav';
import waypoint from './waypoint.wav';

/** `npm run generate-alert-sounds` writes the files. */
export const ALERT_SOUNDS: Record<AlertType, number> = { offRoute, onRoute, waypoint, arrival, warning };
