import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { AlertSettings } from './AlertSettings';

export function AlertSettingsCard() {
  const { t } = useTranslation();
  return (
    <Card>
      <CardHeading
        icon="navigate"
        tone="route"
        title={t('alerts.settings.title')}
        subtitle={t('alerts.settings.subtitle')}
      />
      <AlertSettings />
    </Card>
  );
}
