// SKELETON
import type { SectionProps } from './controls';

export function UploadsSection(props: SectionProps) {
  return null;
}
