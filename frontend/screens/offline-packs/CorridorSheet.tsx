import { splitIntoSegments } from '@tarnway/core/route/route-line';
import type { Route } from '@tarnway/core/route/types';
import { createCorridorArea } from '@tarnway/core/tiles/corridor';
import { MIN_NAVIGATION_ZOOM } from '@tarnway/core/tiles/route-coverage';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column } from '../../components/Flex';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { UNIT_SYSTEMS } from '../../i18n/formatter';
import { InlineNote } from '../layers/InlineNote';
import { PackEstimate } from '../offline-download/PackEstimate';
import { PackSourceField } from '../offline-download/PackSourceField';
import { usePackPlan } from '../offline-download/usePackPlan';
import { ZoomRangeSlider } from '../offline-download/ZoomRangeSlider';

/** In kilometers or miles. */
const RADIUS_OPTIONS = [0.5, 1, 2, 5];

/** Estimates and starts the download of a strip along `route`. Open while it is mounted. */
export function CorridorSheet({ route, onClose }: { route: Route; onClose(): void }) {
  const { t } = useTranslation();
  const { offlinePacks } = useRuntime();
  const { units, formatDistance } = useFormatter();
  const { longUnitM } = UNIT_SYSTEMS[units];
  const [radiusM, setRadiusM] = useState<number>(longUnitM);
  const area = useMemo(() => createCorridorArea(splitIntoSegments(route), radiusM), [route, radiusM]);
  const planState = usePackPlan(area, MIN_NAVIGATION_ZOOM);
  const { plan, problem, note, zoomRange, setZoomRange } = planState;
  const radiusOptions = RADIUS_OPTIONS.map((radius) => ({
    value: radius * longUnitM,
    label: formatDistance(radius * longUnitM, Number.isInteger(radius) ? 0 : 1).text,
  }));

  const [startDownload, isStarting] = useAsyncAction(async () => {
    await offlinePacks.createPack(route.name, plan, route.id);
    onClose();
  });

  const footer = (
    <Button
      isFlexible
      icon="download-outline"
      label={t('offlinePacks.download.start')}
      isDisabled={problem !== null}
      isLoading={isStarting}
      onPress={startDownload}
    />
  );
  return (
    <Sheet isOpen title={t('offlinePacks.coverage.download')} footer={footer} onClose={onClose}>
      <PackEstimate {...planState} />
      {note && <InlineNote {...note} />}
      {!problem && plan.maxZoom < MIN_NAVIGATION_ZOOM && (
        <InlineNote tone="premium" text={t('offlinePacks.coverage.lowZoom', { zoom: MIN_NAVIGATION_ZOOM })} />
      )}
      <Column gap="sm">
        <AppText variant="label">{t('offlinePacks.coverage.width')}</AppText>
        <SegmentedControl
          label={t('offlinePacks.coverage.width')}
          options={radiusOptions}
          selectedValue={radiusM}
          onSelect={setRadiusM}
        />
      </Column>
      <ZoomRangeSlider range={zoomRange} onChange={setZoomRange} />
      <PackSourceField {...planState} />
    </Sheet>
  );
}
