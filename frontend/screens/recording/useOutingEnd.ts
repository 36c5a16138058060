import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useStoreValue } from '../../hooks/useStoreValue';

/**
 * The switches that end guidance and live sharing together with a recording. Left running, guidance would alert on
 * the way home and the link would show the home address. An unfinished route is only paused, to keep its progress.
 */
export function useOutingEnd() {
  const { t } = useTranslation();
  const { guidance, liveShare, toasts } = useRuntime();
  const isGuiding = useStoreValue(guidance.store, (state) => state.status === 'following');
  const hasArrived = useStoreValue(guidance.store, (state) => state.arrival === 'routeEnd');
  const isSharing = useStoreValue(liveShare.store, (state) => state.session !== null);
  const [shouldEndGuidance, setShouldEndGuidance] = useState(true);
  const [shouldStopSharing, setShouldStopSharing] = useState(true);

  async function endOuting(): Promise<void> {
    if (isGuiding && shouldEndGuidance) await (hasArrived ? guidance.stopGuidance() : guidance.pauseGuidance());
    if (!isSharing || !shouldStopSharing) return;
    const isErased = await liveShare.stopSharing();
    toasts.showToast({ message: t(isErased ? 'liveShare.stopped' : 'recording.stopSheet.sharingStoppedOffline') });
  }

  const guidanceSwitch = isGuiding && {
    title: t(hasArrived ? 'guidance.end' : 'guidance.pause'),
    subtitle: hasArrived ? undefined : t('guidance.pauseHint'),
    isOn: shouldEndGuidance,
    onChange: setShouldEndGuidance,
  };
  const sharingSwitch = isSharing && {
    title: t('recording.stopSheet.stopSharing'),
    isOn: shouldStopSharing,
    onChange: setShouldStopSharing,
  };
  return { guidanceSwitch, sharingSwitch, endOuting };
}
