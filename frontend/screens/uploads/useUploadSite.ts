import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStoreValue } from '../../hooks/useStoreValue';
import type { UploadSite } from '../../services/activity-uploader';
import { SITE_DETAILS } from './site-details';

/** The look, link state and actions of one site. */
export function useUploadSite(site: UploadSite) {
  const { t } = useTranslation();
  const { uploads, services, toasts } = useRuntime();
  const navigation = useAppNavigation();
  const account = useStoreValue(uploads.store, (state) => state.accounts[site]);
  const { icon, tone, homeUrl } = SITE_DETAILS[site];
  const siteName = t(`uploads.siteNames.${site}`);

  const [openSite] = useAsyncAction(() => services.systemLauncher.openUrl(homeUrl));
  const [startLinking, isLinking] = useAsyncAction(async () => {
    if (site === 'strava') navigation.navigate('StravaLink');
    else if (await uploads.linkSite(site)) toasts.showToast({ message: t('uploads.linkedToast', { siteName }) });
  });

  const hasDirectUpload = services.activityUploaders[site] !== null;
  return { siteName, icon, tone, account, hasDirectUpload, isLinking, startLinking, openSite };
}
