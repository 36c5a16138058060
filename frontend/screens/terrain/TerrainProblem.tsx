import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAppNavigation } from '../../hooks/useAppNavigation';

const PROBLEMS = {
  offline: { icon: 'cloud-offline', isRetryable: true },
  elevation: { icon: 'alert', isRetryable: true },
  crash: { icon: 'alert', isRetryable: true },
  webgl: { icon: 'cube', isRetryable: false },
  missing: { icon: 'help', isRetryable: false },
} as const;

export function TerrainProblem({ kind, onRetry }: { kind: keyof typeof PROBLEMS; onRetry(): void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { icon, isRetryable } = PROBLEMS[kind];
  const button = isRetryable ? (
    <Button isFlexible icon="refresh" label={t('common.actions.retry')} onPress={onRetry} />
  ) : (
    <Button isFlexible label={t('terrain.goBack')} onPress={navigation.goBack} />
  );
  return (
    <Screen title={t('terrain.title')} footer={button}>
      <EmptyState
        problemIcon={icon}
        title={t(`terrain.problems.${kind}.title`)}
        message={t(`terrain.problems.${kind}.message`)}
      />
    </Screen>
  );
}
