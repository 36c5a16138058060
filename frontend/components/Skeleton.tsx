import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { createThemedStyles } from '../contexts/ThemeContext';
import { radius, spacing } from '../styles/tokens';

const PULSE_DURATION_MS = 800;
/** A block of this height or more has its picture above its text lines. */
const MIN_STACKED_HEIGHT = 160;

function SkeletonBlock({ height }: { height: number }) {
  const styles = useStyles();
  const isStacked = height >= MIN_STACKED_HEIGHT;
  return (
    <View style={[styles.block, { height, flexDirection: isStacked ? 'column' : 'row' }]}>
      <View style={[styles.picture, isStacked ? styles.flexible : { width: height - 2 * spacing.md }]} />
      <View style={[styles.lines, !isStacked && styles.flexible]}>
        <View style={[styles.line, { width: '70%' }]} />
        <View style={[styles.line, { width: '45%' }]} />
      </View>
    </View>
  );
}

/** A pulsing column of card-shaped blocks, one for each of `blockHeights`. */
export function Skeleton({ blockHeights }: { blockHeights: readonly number[] }) {
  const { t } = useTranslation();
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
        <SkeletonBlock key={blockIndex} height={height} />
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: {
    gap: spacing.md,
    padding: spacing.md - 1,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  flexible: { flex: 1 },
  picture: { borderRadius: radius.tile, backgroundColor: colors.inset },
  lines: { justifyContent: 'center', gap: spacing.sm },
  line: { height: 10, borderRadius: radius.pill, backgroundColor: colors.hairline },
}));
