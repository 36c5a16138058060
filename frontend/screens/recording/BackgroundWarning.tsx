import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { BatteryHelpSheet } from './BatteryHelpSheet';

/** Once dismissed, it returns only when it is mounted again. */
export function BackgroundWarning() {
  const { t } = useTranslation();
  const { location, services } = useRuntime();
  const [isDismissed, setIsDismissed] = useState(false);
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const [hasAsked, setHasAsked] = useState(false);
  // The system may refuse without a prompt, so the second attempt goes through its settings.
  const [requestAccess] = useAsyncAction(async () => {
    await (hasAsked ? services.systemLauncher.openAppSettings() : location.requestBackgroundPermission());
    setHasAsked(true);
  });
  if (isDismissed) return null;

  const helpAction = { label: t('location.background.batteryHelp'), onPress: () => setIsHelpOpen(true) };
  const allowAction = {
    label: t(hasAsked ? 'common.actions.openSettings' : 'location.background.allow'),
    onPress: requestAccess,
  };
  return (
    <>
      <Notice
        isFloating
        icon="warning"
        tone="premium"
        title={t('location.background.title')}
        message={t('location.background.message')}
        actions={services.configuration.platform === 'android' ? [helpAction, allowAction] : [allowAction]}
        onDismiss={() => setIsDismissed(true)}
      />
      <BatteryHelpSheet isOpen={isHelpOpen} onClose={() => setIsHelpOpen(false)} />
    </>
  );
}
