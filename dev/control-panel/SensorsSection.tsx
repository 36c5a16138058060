// SKELETON
import type { SectionProps } from './controls';

export function SensorsSection(props: SectionProps) {
  return null;
}
