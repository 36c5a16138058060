// SKELETON
import type { MotionProvider } from '@tarnway/frontend/services/motion-provider';
import type { StandInContext } from './stand-in-context';

export function createFakeMotionProvider(context: StandInContext) {
  return {} as MotionProvider;
}
