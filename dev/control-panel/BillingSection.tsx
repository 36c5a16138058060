// SKELETON
import type { SectionProps } from './controls';

export function BillingSection(props: SectionProps) {
  return null;
}
