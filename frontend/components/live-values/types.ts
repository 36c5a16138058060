import type { LiveSources } from '../../features/live-values/live-source-store';
import type { liveValues } from '../../i18n/en/live-values';
import type { Formatter, Measurement } from '../../i18n/formatter';
import type { Tone } from '../../styles/theme';
import type { IconName } from '../Icon';

export interface LiveInputs extends LiveSources {
  formatter: Formatter;
  /** Measured only while a heading tile is shown. */
  compassHeadingDeg: number | null;
  /** Measured only while a 3-second power tile is shown. */
  recentPowerW: number | null;
}

export type MissingReason = keyof typeof liveValues.missingReasons;

export interface LiveTrend {
  selectSample(sources: LiveSources): number | null;
  /** The smallest range of the chart, in the unit of the samples. */
  minSpan: number;
}

export interface LiveValueDefinition {
  icon: IconName;
  tone: Tone;
  /** Gives a dash if the value is missing. */
  formatValue(inputs: LiveInputs): Measurement;
  getMissingReason?(inputs: LiveInputs): MissingReason;
  /** A related figure, shown below a value that is present. */
  formatDetail?(inputs: LiveInputs): string | null;
  /** The average and maximum of the current recording. */
  formatSummary?(inputs: LiveInputs): { average: Measurement; maximum: Measurement } | null;
  trend?: LiveTrend;
}
