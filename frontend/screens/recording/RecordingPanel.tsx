// SKELETON
export function RecordingPanel(props: { isExpanded: boolean; onExpandedChange(isExpanded: boolean): void }) {
  return null;
}
