// SKELETON
import type { AlertPlayer } from '../services/alert-player';

export function createExpoAlertPlayer(): AlertPlayer {
  return {} as AlertPlayer;
}
