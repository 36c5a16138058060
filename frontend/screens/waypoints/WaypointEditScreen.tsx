import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadError } from '../../components/LoadError';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { RootScreenProps } from '../../navigation/types';
import { WaypointForm } from './WaypointForm';

function SavedWaypointEditor({ waypointId }: { waypointId: string }) {
  const { t } = useTranslation();
  const { waypoints } = useRuntime();
  const navigation = useAppNavigation();
  const { data, error, isPending, refetch } = useQuery({
    queryKey: ['waypointEdit', waypointId],
    queryFn: () => waypoints.readWaypoint(waypointId),
  });
  if (data) {
    const { id, lat, lon, ...fields } = data;
    return <WaypointForm key={id} waypointId={id} initialDraft={{ ...fields, position: { lat, lon } }} />;
  }
  return (
    <Screen title={t('waypoints.editTitle')}>
      {isPending && <Skeleton blockHeights={[240, 240]} />}
      {error && <LoadError error={error} onRetry={() => void refetch()} />}
      {data === null && (
        <EmptyState
          problemIcon="location"
          title={t('waypoints.missing.title')}
          message={t('waypoints.missing.message')}
        >
          <Button label={t('common.actions.close')} onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}

export function WaypointEditScreen({ route: { params } }: RootScreenProps<'WaypointEdit'>) {
  if ('waypointId' in params) return <SavedWaypointEditor waypointId={params.waypointId} />;
  const { position, routeId = null } = params;
  return <WaypointForm waypointId={null} initialDraft={{ name: '', kind: 'poi', note: '', position, routeId }} />;
}
