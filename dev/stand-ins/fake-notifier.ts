// SKELETON
import type { Notifier } from '@tarnway/frontend/services/notifier';
import type { StandInContext } from './stand-in-context';

export function createFakeNotifier(context: StandInContext) {
  return {} as Notifier;
}
