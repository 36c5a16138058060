import type { MotionSample } from '@tarnway/core/motion/types';
import type { Unsubscribe } from './subscription';

export interface MotionCapabilities {
  /** The direction of gravity is known, which the artificial horizon needs. */
  hasMotion: boolean;
  hasCompass: boolean;
}

export interface MotionProvider {
  readCapabilities(): Promise<MotionCapabilities>;
  /** Runs the sensors until the returned function is called. Samples are smoothed. It needs no permission. */
  subscribeToSamples(listener: (sample: MotionSample) => void): Unsubscribe;
}
