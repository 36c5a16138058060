// SKELETON
import type { SectionProps } from './controls';

export function GpsSection(props: SectionProps) {
  return null;
}
