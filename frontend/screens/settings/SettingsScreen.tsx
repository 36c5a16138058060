import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { AlertSettingsCard } from '../guidance/AlertSettingsCard';
import { RecordingSettingsCard } from '../recording/RecordingSettingsCard';
import { SubscriptionCard } from '../subscription/SubscriptionCard';
import { UserDataCard } from '../user-data/UserDataCard';
import { GeneralSettingsCard } from './GeneralSettingsCard';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.Settings')}>
      <SubscriptionCard />
      <RecordingSettingsCard />
      <AlertSettingsCard />
      <UserDataCard />
      <GeneralSettingsCard />
    </Screen>
  );
}
