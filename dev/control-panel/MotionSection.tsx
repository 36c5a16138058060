// SKELETON
import type { SectionProps } from './controls';

export function MotionSection(props: SectionProps) {
  return null;
}
