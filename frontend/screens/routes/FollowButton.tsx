import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStoreValue } from '../../hooks/useStoreValue';
import { toPercent } from '../offline-packs/pack-text';

/** Starts guidance and shows the Map tab. If part of the route has no offline map, it says so first. */
export function FollowButton({ routeId }: { routeId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { guidance, offlinePacks } = useRuntime();
  const isFollowed = useStoreValue(guidance.store, (state) => state.routeId === routeId);
  /** The covered share of the route, while the warning is open. */
  const [coveredPercent, setCoveredPercent] = useState<number | null>(null);
  const showMap = () => navigation.popTo('Tabs', { screen: 'Map' });
  const [followRoute, isStarting] = useAsyncAction(async () => {
    const isWarned = coveredPercent !== null;
    setCoveredPercent(null);
    const fraction = isWarned ? 1 : ((await offlinePacks.readRouteCoverage(routeId))?.fraction ?? 0);
    if (fraction < 1) setCoveredPercent(toPercent(fraction));
    else if (await guidance.startGuidance(routeId)) showMap();
  });

  if (isFollowed && !isStarting)
    return <Button isFlexible icon="map" label={t('routes.showGuidance')} onPress={showMap} />;

  const shortfall = coveredPercent === 0 ? 'none' : 'partial';
  return (
    <>
      <Button isFlexible icon="navigate" label={t('routes.follow')} isLoading={isStarting} onPress={followRoute} />
      <Dialog
        isOpen={coveredPercent !== null}
        icon="cloud-offline"
        title={t(`routes.shortfall.${shortfall}`, { percent: coveredPercent ?? 0 })}
        message={t('routes.shortfall.message')}
        cancelLabel={t('routes.shortfall.cancel')}
        confirmButton={{ label: t('routes.shortfall.confirm'), onPress: followRoute }}
        onClose={() => setCoveredPercent(null)}
      />
    </>
  );
}
