import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { InsetList } from '../../components/InsetList';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';

const BATTERY_STEPS = [
  { name: 'open', icon: 'list' },
  { name: 'exempt', icon: 'battery-charging' },
  { name: 'vendor', icon: 'moon' },
] as const;

function BatteryHelpSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }) {
  const { t } = useTranslation();
  const { systemLauncher } = useRuntime().services;
  const [openBatterySettings] = useAsyncAction(() => systemLauncher.openBatterySettings());
  return (
    <Sheet
      isOpen={isOpen}
      title={t('location.batteryHelp.title')}
      description={t('location.batteryHelp.message')}
      footer={<Button isFlexible label={t('location.batteryHelp.action')} onPress={openBatterySettings} />}
      onClose={onClose}
    >
      <InsetList>
        {BATTERY_STEPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`location.batteryHelp.steps.${name}.title`)}
            subtitle={t(`location.batteryHelp.steps.${name}.message`)}
          />
        ))}
      </InsetList>
    </Sheet>
  );
}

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
