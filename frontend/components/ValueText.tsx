import type { Measurement } from '../i18n/formatter';
import type { Tone } from '../styles/theme';
import { AppText } from './AppText';

const UNIT_FONT_SIZES = { hero: 22, display: 14, title: 12, heading: 12, label: 12 } as const;

export type ValueSize = keyof typeof UNIT_FONT_SIZES;

interface ValueTextProps {
  measurement: Measurement;
  size?: ValueSize;
  tone?: Tone;
}

/** A bold value followed by its smaller, secondary unit. */
export function ValueText({ measurement, size = 'title', tone }: ValueTextProps) {
  const unitStyle = { fontSize: UNIT_FONT_SIZES[size], letterSpacing: 0 };
  return (
    <AppText variant={size} weight="bold" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
      {measurement.value}
      {measurement.unit ? (
        <AppText variant={size} weight="medium" tone="neutral" style={unitStyle}>
          {` ${measurement.unit}`}
        </AppText>
      ) : null}
    </AppText>
  );
}
