import type { SeriesPoint } from '@tarnway/core/track/types';
import { useEffect, useState } from 'react';
import { AreaChart, type AreaChartProps } from '../../components/chart/AreaChart';
import type { LiveTrend } from '../../components/live-values/types';
import { useRuntime } from '../../contexts/RuntimeContext';
import { createLiveSourceStore } from '../../features/live-values/live-source-store';

const MAX_SAMPLE_COUNT = 120;

/** Samples `trend` once a second while the app is in the foreground. */
function useTrendSamples(trend: LiveTrend): (number | null)[] {
  const runtime = useRuntime();
  const [samples, setSamples] = useState<(number | null)[]>([]);
  useEffect(() => {
    const { getState } = createLiveSourceStore(runtime);
    return runtime.services.clock.subscribeToTicks(() => {
      if (!runtime.deviceStore.getState().isForeground) return;
      const sample = trend.selectSample(getState());
      setSamples((previousSamples) => [...previousSamples, sample].slice(-MAX_SAMPLE_COUNT));
    });
  }, [runtime, trend]);
  return samples;
}

export function TrendChart({ trend, ...chartProps }: { trend: LiveTrend } & Pick<AreaChartProps, 'height' | 'tone'>) {
  const series = useTrendSamples(trend).map((sample, index): SeriesPoint => [index, sample]);
  return <AreaChart {...chartProps} series={series} minYSpan={trend.minSpan} />;
}
