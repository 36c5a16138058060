// SKELETON
import type { AlertPlayer } from '@tarnway/frontend/services/alert-player';
import type { StandInContext } from './stand-in-context';

export function createFakeAlertPlayer(context: StandInContext) {
  return {} as AlertPlayer;
}
