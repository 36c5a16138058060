// SKELETON
export function RecordButton(props: { onStarted?(): void }) {
  return null;
}
