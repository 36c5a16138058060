import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadError } from '../../components/LoadError';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { ActivityDetail } from '../../features/activities/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStoreValue } from '../../hooks/useStoreValue';

interface ActivityLoaderProps {
  activityId: string;
  /** The title of the loading, error and missing states. */
  title: string;
  renderScreen(activity: ActivityDetail): ReactNode;
}

export function ActivityLoader({ activityId, title, renderScreen }: ActivityLoaderProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { activities } = useRuntime();
  const revision = useStoreValue(activities.store, (state) => state.revision);
  const {
    data: activity,
    error,
    refetch,
  } = useQuery<ActivityDetail | null>({
    queryKey: ['activityDetail', activityId, revision],
    queryFn: () => activities.readActivityDetail(activityId),
    placeholderData: (previous) => (previous?.id === activityId ? previous : undefined),
  });
  if (activity) return renderScreen(activity);
  return (
    <Screen title={title}>
      {error && <LoadError error={error} onRetry={() => void refetch()} />}
      {!error && activity === undefined && <Skeleton blockHeights={[290, 300]} />}
      {!error && activity === null && (
        <EmptyState
          problemIcon="trash"
          title={t('activities.detail.missingTitle')}
          message={t('activities.detail.missingMessage')}
        >
          <Button label={t('common.actions.close')} onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
