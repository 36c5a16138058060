import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useTheme } from '../contexts/ThemeContext';
import { radius, spacing } from '../styles/tokens';

const PULSE_DURATION_MS = 800;

/** A pulsing column of card-shaped blocks, one for each of `blockHeights`. */
export function Skeleton({ blockHeights }: { blockHeights: readonly number[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: spacing.md }, pulseStyle]}
    >
      {blockHeights.map((height, blockIndex) => (
        <View key={blockIndex} style={{ height, borderRadius: radius.card, backgroundColor: colors.hairline }} />
      ))}
    </Animated.View>
  );
}
