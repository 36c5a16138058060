import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { LoadError } from '../../components/LoadError';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useRuntime } from '../../contexts/RuntimeContext';
import { loadTerrainScene, type TerrainSubject } from '../../features/terrain/terrain-scene';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSetting } from '../../hooks/useSetting';
import type { RootScreenProps } from '../../navigation/types';
import type { TerrainFailure } from '../../services/terrain-view';
import { TerrainProblem } from './TerrainProblem';
import { TerrainViewer } from './TerrainViewer';

/** Opens the paywall, and leaves the screen if it closes without a subscription. */
function LockedTerrain() {
  const { subscription, settings } = useRuntime();
  const navigation = useAppNavigation();
  useEffect(() => {
    subscription.openPaywall();
    return subscription.store.subscribe((state, previousState) => {
      const hasClosed = previousState.isPaywallOpen && !state.isPaywallOpen;
      if (hasClosed && !settings.store.getState().subscriptionActive) navigation.goBack();
    });
  }, [subscription, settings, navigation]);
  return null;
}

function UnlockedTerrain({ subject }: { subject: TerrainSubject }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const { width } = useSafeAreaFrame();
  const [attemptCount, setAttemptCount] = useState(0);
  const [failure, setFailure] = useState<TerrainFailure | null>(null);
  const { data: scene, error } = useQuery({
    queryKey: ['terrainScene', subject, attemptCount],
    queryFn: () => loadTerrainScene(runtime, subject, width),
  });

  function retryLoading(): void {
    setFailure(null);
    setAttemptCount(attemptCount + 1);
  }

  if (scene === undefined) {
    return (
      <Screen title={t('terrain.title')}>
        {error ? <LoadError error={error} onRetry={retryLoading} /> : <Skeleton blockHeights={[width, 72]} />}
      </Screen>
    );
  }
  if (!scene) return <TerrainProblem kind="missing" onRetry={retryLoading} />;
  if (!scene.hasElevation) return <TerrainProblem kind={isOnline ? 'elevation' : 'offline'} onRetry={retryLoading} />;
  if (failure) return <TerrainProblem kind={failure} onRetry={retryLoading} />;
  return <TerrainViewer scene={scene} onFailure={setFailure} />;
}

export function TerrainScreen({ route }: RootScreenProps<'Terrain'>) {
  const [subscriptionActive] = useSetting('subscriptionActive');
  return subscriptionActive ? <UnlockedTerrain subject={route.params} /> : <LockedTerrain />;
}
