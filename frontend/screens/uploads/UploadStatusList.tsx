// SKELETON
export function UploadStatusList(props: { activityId: string }) {
  return null;
}
