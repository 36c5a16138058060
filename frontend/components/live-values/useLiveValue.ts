import { createMovingAverage } from '@tarnway/core/math/moving-average';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { createLiveSourceStore } from '../../features/live-values/live-source-store';
import { useCompassHeading } from '../../hooks/useCompassHeading';
import { useFormatter } from '../../hooks/useFormatter';
import { useStoreValue } from '../../hooks/useStoreValue';
import type { StatisticTileProps } from '../StatisticTile';
import { getLiveValueDefinition, readLiveValue, type LiveReading, type LiveValueId } from './definitions';

export type { LiveValueId };

export type LiveValue = StatisticTileProps & Pick<LiveReading, 'average' | 'maximum'>;

const POWER_WINDOW_MS = 3000;

function useRecentPowerW(isEnabled: boolean): number | null {
  const { sensors, deviceStore } = useRuntime();
  const [recentPowerW, setRecentPowerW] = useState<number | null>(null);
  useEffect(() => {
    if (!isEnabled) return;
    const addSample = createMovingAverage(POWER_WINDOW_MS);
    return sensors.subscribeToReadings(({ powerW }, timeMs) => {
      if (deviceStore.getState().isForeground) setRecentPowerW(powerW === null ? null : addSample(powerW, timeMs));
    });
  }, [sensors, deviceStore, isEnabled]);
  return recentPowerW;
}

/** Renders again only when the displayed text changes. The caller keeps GPS and the sensor connections on. */
export function useLiveValue(id: LiveValueId): LiveValue {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const formatter = useFormatter();
  const compassHeadingDeg = useCompassHeading(id === 'heading');
  const recentPowerW = useRecentPowerW(id === 'power3s');
  const sourceStore = useMemo(() => createLiveSourceStore(runtime), [runtime]);
  const { value, unit, text, ...relatedTexts } = useStoreValue(sourceStore, (sources) =>
    readLiveValue(id, { ...sources, formatter, compassHeadingDeg, recentPowerW }),
  );
  const { icon, tone } = getLiveValueDefinition(id);
  return { label: t(`liveValues.labels.${id}`), icon, tone, measurement: { value, unit, text }, ...relatedTexts };
}
