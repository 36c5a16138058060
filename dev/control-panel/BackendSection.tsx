// SKELETON
import type { SectionProps } from './controls';

export function BackendSection(props: SectionProps) {
  return null;
}
