import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { RecordingGap } from '../../features/recording/recording-state';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStoreValue } from '../../hooks/useStoreValue';
import { formatClockTime, formatTimeSpan } from '../../i18n/formatter';
import { BackgroundWarning } from './BackgroundWarning';
import { BatteryHelpSheet } from './BatteryHelpSheet';
import { useLocationProblem } from './useLocationProblem';

function GapBanner({ gap: { cause, startMs, endMs } }: { gap: RecordingGap }) {
  const { t } = useTranslation();
  const { recording, services } = useRuntime();
  const [dismissGap] = useAsyncAction(recording.dismissGap);
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const hasBatteryHelp = cause === 'interruption' && services.configuration.platform === 'android';
  const helpAction = { label: t('location.background.batteryHelp'), onPress: () => setIsHelpOpen(true) };
  const times = {
    start: formatClockTime(startMs),
    end: formatClockTime(endMs),
    duration: formatTimeSpan((endMs - startMs) / 1000),
  };
  return (
    <>
      <Notice
        isFloating
        icon="time"
        tone="premium"
        title={t(`recording.gap.${cause}.title`, times)}
        message={t(`recording.gap.${cause}.message`, times)}
        actions={hasBatteryHelp ? [helpAction] : undefined}
        onDismiss={dismissGap}
      />
      <BatteryHelpSheet isOpen={isHelpOpen} onClose={() => setIsHelpOpen(false)} />
    </>
  );
}

function LocationBanner({ signalLostAtMs }: { signalLostAtMs: number | null }) {
  const { t } = useTranslation();
  const problem = useLocationProblem();
  if (problem) {
    const { title, message, action } = problem;
    return <Notice isFloating icon="location" tone="danger" title={title} message={message} actions={[action]} />;
  }
  if (signalLostAtMs === null) return null;
  const title = t('recording.signalLost.titleSince', { time: formatClockTime(signalLostAtMs) });
  return <Notice isFloating icon="warning" tone="danger" title={title} message={t('recording.signalLost.message')} />;
}

export function RecordingBanners() {
  const { t } = useTranslation();
  const { recording, guidance, location } = useRuntime();
  // Guidance has its own banners for a missing signal or permission.
  const isGuiding = useStoreValue(guidance.store, (state) => state.status === 'following');
  const isBackgroundGranted = useStoreValue(location.store, (state) => state.isBackgroundGranted);
  const problem = useLocationProblem();
  const { status, gap, signalLostAtMs, pauseMonitor, storageFault } = useStoreValue(recording.store, (state) => ({
    status: state.status,
    gap: state.gap,
    signalLostAtMs: state.signalLostAtMs,
    pauseMonitor: state.pauseMonitor,
    storageFault: state.storageFault,
  }));
  return (
    <>
      {storageFault && (
        <Notice
          isFloating
          icon="save"
          tone="danger"
          title={t(`recording.storageFault.${storageFault}`)}
          message={t('recording.storageFault.message')}
        />
      )}
      {pauseMonitor === 'movementDetected' && (
        <Notice
          isFloating
          icon="pause"
          tone="danger"
          title={t('recording.movingWhilePaused.title')}
          message={t('recording.movingWhilePaused.message')}
        />
      )}
      {status !== 'idle' && !isGuiding && <LocationBanner signalLostAtMs={signalLostAtMs} />}
      {status !== 'idle' && !problem && !isBackgroundGranted && <BackgroundWarning />}
      {gap && signalLostAtMs === null && <GapBanner gap={gap} />}
    </>
  );
}
