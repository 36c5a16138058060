import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useRuntime } from '../../contexts/RuntimeContext';
import { isEndingSoon, type LiveSession } from '../../features/live-share/live-share-state';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useNowMs } from '../../hooks/useNowMs';
import { useStoreValue } from '../../hooks/useStoreValue';
import { formatTimeLeft } from './format-time-left';
import { PendingStopNotice } from './PendingStopNotice';
import { STATUS_APPEARANCES, type SharingStatus } from './useSharingStatus';

function BackgroundNotice() {
  const { t } = useTranslation();
  const { location, services } = useRuntime();
  const isBackgroundGranted = useStoreValue(location.store, (state) => state.isBackgroundGranted);
  const [allowBackground] = useAsyncAction(async () => {
    await location.requestBackgroundPermission();
    // The system may refuse without a prompt.
    if (!location.store.getState().isBackgroundGranted) await services.systemLauncher.openAppSettings();
  });
  if (isBackgroundGranted) return null;
  return (
    <Notice
      icon="moon"
      tone="premium"
      title={t('liveShare.background.title')}
      message={t('liveShare.background.message')}
      actions={[{ label: t('liveShare.background.action'), onPress: allowBackground }]}
    />
  );
}

function ProblemNotice({ status }: { status: Exclude<SharingStatus, 'live' | 'paused'> }) {
  const { t } = useTranslation();
  const [requestPermission] = useAsyncAction(useRuntime().location.requestPermission);
  const locationAction = { label: t('liveShare.problems.noLocation.action'), onPress: requestPermission };
  return (
    <Notice
      {...STATUS_APPEARANCES[status]}
      title={t(`liveShare.problems.${status}.title`)}
      message={t(`liveShare.problems.${status}.message`)}
      actions={status === 'noLocation' ? [locationAction] : []}
    />
  );
}

export function SessionNotices({ session, status }: { session: LiveSession; status: SharingStatus }) {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  return (
    <>
      {isEndingSoon(session, nowMs) && (
        <Notice
          icon="hourglass"
          tone="premium"
          title={t('liveShare.endWarning.title', { timeSpan: formatTimeLeft(session, nowMs) })}
          message={t('liveShare.endWarning.message')}
        />
      )}
      {status !== 'live' && status !== 'paused' && <ProblemNotice status={status} />}
      {status === 'live' && <BackgroundNotice />}
      <PendingStopNotice />
    </>
  );
}
