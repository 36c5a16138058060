import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { UploadSite } from '../../services/activity-uploader';

/** Returns an action that uploads the activity. A toast reports the result, as the status banner may be out of view. */
export function useActivityUpload(activityId: string, site: UploadSite): () => void {
  const { t } = useTranslation();
  const { uploads, toasts } = useRuntime();
  const siteName = t(`uploads.siteNames.${site}`);
  const [uploadActivity] = useAsyncAction(async () => {
    const result = await uploads.uploadActivity(activityId, site);
    if (!result) return;
    if (result.error === null) toasts.showToast({ message: t('uploads.doneToast', { siteName }) });
    else toasts.showToast({ kind: 'error', message: t('uploads.failedToast', { siteName }) });
  });
  return uploadActivity;
}
