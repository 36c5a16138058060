// SKELETON
import type { SectionProps } from './controls';

export function AlertsSection(props: SectionProps) {
  return null;
}
