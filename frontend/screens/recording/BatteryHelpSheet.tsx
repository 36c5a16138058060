import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { InsetList } from '../../components/InsetList';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';

const BATTERY_STEPS = [
  { name: 'open', icon: 'list' },
  { name: 'exempt', icon: 'battery-charging' },
  { name: 'vendor', icon: 'moon' },
] as const;

export function BatteryHelpSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }) {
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
