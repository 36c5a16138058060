import { clampNumber } from '@tarnway/core/math/number';
import { Platform } from 'react-native';
import type { MapViewProps } from 'react-native-maps';

/** Google's map throws if its padding leaves no room for a region. */
const MIN_UNPADDED_HEIGHT = 24;

type LogoProps = Pick<MapViewProps, 'mapPadding' | 'appleLogoInsets' | 'legalLabelInsets'>;

/** Raises the logo by `bottomInset`. Google's moves only with padding; equal padding at the top keeps the center. */
export function getLogoProps(bottomInset: number, mapHeight: number): LogoProps {
  if (Platform.OS === 'ios') {
    const insets = { top: 0, right: 0, bottom: bottomInset, left: 0 };
    return { appleLogoInsets: insets, legalLabelInsets: insets };
  }
  const padding = clampNumber((mapHeight - MIN_UNPADDED_HEIGHT) / 2, 0, bottomInset);
  return { mapPadding: { top: padding, right: 0, bottom: padding, left: 0 } };
}
