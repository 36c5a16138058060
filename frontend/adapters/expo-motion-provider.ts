// SKELETON
import type { MotionProvider } from '../services/motion-provider';

export function createExpoMotionProvider(): MotionProvider {
  return {} as MotionProvider;
}
