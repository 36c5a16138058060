// SKELETON
import type { SectionProps } from './controls';

export function FilesSection(props: SectionProps) {
  return null;
}
