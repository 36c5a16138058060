import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Flex';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { SearchProblem } from '../../features/route-search/route-search-controller';
import { useAppNavigation } from '../../hooks/useAppNavigation';

interface SearchProblemStateProps {
  problem: SearchProblem;
  /** Absent while the phone is offline: the search then resumes by itself on reconnect. */
  onRetry?(): void;
}

export function SearchProblemState({ problem, onRetry }: SearchProblemStateProps) {
  const { t } = useTranslation();
  const { toasts } = useRuntime();
  const navigation = useAppNavigation();
  const canRetry = problem !== 'unavailable';

  function showOfflineToast(): void {
    toasts.showToast({ message: t('routeSearch.stillOffline'), kind: 'info' });
  }

  return (
    <>
      <EmptyState
        problemIcon={problem === 'needsConnection' ? 'cloud-offline-outline' : 'server-outline'}
        title={t(`routeSearch.problems.${problem}.title`)}
        message={t(`routeSearch.problems.${problem}.message`)}
      />
      <Column>
        {canRetry && <Button icon="refresh" label={t('common.actions.retry')} onPress={onRetry ?? showOfflineToast} />}
        <Button
          variant={canRetry ? 'plain' : 'primary'}
          label={t('routeSearch.openSavedRoutes')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Routes' })}
        />
      </Column>
    </>
  );
}
