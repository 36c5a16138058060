import type { Route } from '@tarnway/core/route/types';
import { isPackPending } from '@tarnway/core/tiles/pack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { InsetList } from '../../components/InsetList';
import { ProgressRing } from '../../components/ProgressRing';
import { Skeleton } from '../../components/Skeleton';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStoreValue } from '../../hooks/useStoreValue';
import { CorridorSheet } from './CorridorSheet';
import { getCoverageLevel } from './coverage-level';
import { toPercent } from './pack-text';
import { PackRow } from './PackRow';
import { useRouteCoverage } from './useRouteCoverage';

const LOADING_BLOCK_HEIGHTS = [136];

export function RouteCoverageCard({ routeId }: { routeId: string }) {
  const { t } = useTranslation();
  const { offlinePacks, routes } = useRuntime();
  const { fraction } = useRouteCoverage(routeId);
  const unfinishedPacks = useStoreValue(offlinePacks.store, ({ packs }) =>
    packs.filter((pack) => pack.routeId === routeId && pack.state !== 'done'),
  );
  const [corridorRoute, setCorridorRoute] = useState<Route | null>(null);
  const [openCorridorSheet, isOpening] = useAsyncAction(async () => setCorridorRoute(await routes.readRoute(routeId)));

  if (fraction === null) return <Skeleton blockHeights={LOADING_BLOCK_HEIGHTS} />;
  const { level, icon, tone } = getCoverageLevel(fraction);
  return (
    <Card>
      <CardHeading
        icon={icon}
        tone={tone}
        title={t('offlinePacks.coverage.title')}
        subtitle={t(`offlinePacks.coverage.description.${level}`, { percent: toPercent(fraction) })}
        accessory={<ProgressRing fraction={fraction} tone={tone} label={t('offlinePacks.coverage.barLabel')} />}
      />
      {unfinishedPacks.length > 0 && (
        <InsetList>
          {unfinishedPacks.map((pack) => (
            <PackRow key={pack.id} pack={pack} />
          ))}
        </InsetList>
      )}
      {level !== 'full' && !unfinishedPacks.some(isPackPending) && (
        <Button
          size="small"
          variant="tinted"
          icon="download-outline"
          label={t('offlinePacks.coverage.download')}
          isLoading={isOpening}
          onPress={openCorridorSheet}
        />
      )}
      {corridorRoute && <CorridorSheet route={corridorRoute} onClose={() => setCorridorRoute(null)} />}
    </Card>
  );
}
