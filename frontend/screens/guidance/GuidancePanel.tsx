// SKELETON
export function GuidancePanel(props: { isExpanded: boolean; onExpandedChange(isExpanded: boolean): void }) {
  return null;
}
