// SKELETON
export function UploadButton(props: { activityId: string }) {
  return null;
}
