import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { Column, Row } from '../../components/Flex';
import { Pill } from '../../components/Pill';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { SITE_DETAILS } from './site-details';

const STEP_NAMES = ['create', 'domain', 'copy'] as const;

/** Explains how to register an API application with Strava. */
export function StravaSetupCard() {
  const { t } = useTranslation();
  const { systemLauncher } = useRuntime().services;
  const { icon, tone, homeUrl } = SITE_DETAILS.strava;
  const [openApiSettings] = useAsyncAction(() => systemLauncher.openUrl(`${homeUrl}/settings/api`));
  return (
    <Card>
      <CardHeading
        icon={icon}
        tone={tone}
        title={t('uploads.strava.setupTitle')}
        subtitle={t('uploads.strava.setupSubtitle')}
      />
      {STEP_NAMES.map((stepName, stepIndex) => (
        <Row key={stepName} gap="md">
          <Pill tone="action" label={String(stepIndex + 1)} />
          <Column isFlexible>
            <AppText variant="small">{t(`uploads.strava.steps.${stepName}`)}</AppText>
          </Column>
        </Row>
      ))}
      <Button
        size="small"
        variant="tinted"
        icon="open-outline"
        label={t('uploads.strava.openSettings')}
        onPress={openApiSettings}
      />
    </Card>
  );
}
