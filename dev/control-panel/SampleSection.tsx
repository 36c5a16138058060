// SKELETON
import type { SectionProps } from './controls';

export function SampleSection(props: SectionProps) {
  return null;
}
