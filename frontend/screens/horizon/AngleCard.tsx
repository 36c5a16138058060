import type { Attitude } from '@tarnway/core/motion/attitude';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { ValueText } from '../../components/ValueText';
import { useRuntime } from '../../contexts/RuntimeContext';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { selectAttitude } from '../../features/orientation/orientation-state';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useStoreValue } from '../../hooks/useStoreValue';
import { createMeasurement, MISSING_VALUE } from '../../i18n/formatter';
import type { Tone } from '../../styles/theme';
import { radius } from '../../styles/tokens';

const GAUGE_RANGE_DEG = 45;
const GAUGE_LABELS = [`−${GAUGE_RANGE_DEG}°`, '0', `+${GAUGE_RANGE_DEG}°`];
const DOT_SIZE = 16;
/** The unscaled width of the bar between the zero tick and the dot. */
const FILL_WIDTH = 100;

const APPEARANCES = {
  pitchDeg: { icon: 'swap-vertical', tone: 'action' },
  rollDeg: { icon: 'swap-horizontal', tone: 'premium' },
} as const;

function AngleGauge({ angleDeg, tone }: { angleDeg: SharedValue<number>; tone: Tone }) {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].main;
  const [{ width }, handleLayout] = useLayoutSize();
  const dotOffset = useDerivedValue(() => (clamp(angleDeg.get() / GAUGE_RANGE_DEG, -1, 1) * (width - DOT_SIZE)) / 2);
  const dotStyle = useAnimatedStyle(() => ({ transform: [{ translateX: dotOffset.get() }] }));
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: dotOffset.get() / 2 }, { scaleX: Math.abs(dotOffset.get()) / FILL_WIDTH }],
  }));
  return (
    <Column aria-hidden>
      <View onLayout={handleLayout} style={styles.gauge}>
        <View style={styles.track} />
        <Animated.View style={[styles.fill, { backgroundColor }, fillStyle]} />
        <View style={styles.zeroTick} />
        <Animated.View style={[styles.dot, { backgroundColor }, dotStyle]} />
      </View>
      <Row justify="space-between">
        {GAUGE_LABELS.map((label) => (
          <AppText key={label} variant="caption" tone="neutral">
            {label}
          </AppText>
        ))}
      </Row>
    </Column>
  );
}

function AngleReadout({ axis }: { axis: keyof Attitude }) {
  const { t } = useTranslation();
  const label = t(`horizon.${axis}.label`);
  const measurement = useStoreValue(useRuntime().orientation.store, (state) => {
    const attitude = selectAttitude(state);
    if (!attitude) return createMeasurement(MISSING_VALUE);
    const roundedDeg = Math.round(attitude[axis]);
    const direction = t(`horizon.${axis}.${roundedDeg < 0 ? 'negative' : 'positive'}`);
    return createMeasurement(`${Math.abs(roundedDeg)}°`, roundedDeg === 0 ? t('horizon.level') : direction);
  });
  return (
    <View accessible role="group" aria-label={`${label}: ${measurement.text}`}>
      <Row gap="xs">
        <Icon name={APPEARANCES[axis].icon} size={14} tone={APPEARANCES[axis].tone} />
        <AppText variant="caption" tone="neutral">
          {label}
        </AppText>
      </Row>
      <ValueText measurement={measurement} size="display" />
    </View>
  );
}

export function AngleCard({ axis, angleDeg }: { axis: keyof Attitude; angleDeg: SharedValue<number> }) {
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  return (
    <Card variant={isNarrow ? 'compact' : 'regular'} style={styles.card}>
      <AngleReadout axis={axis} />
      {!isNarrow && <AngleGauge angleDeg={angleDeg} tone={APPEARANCES[axis].tone} />}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flex: 1, gap: 6 },
  gauge: { height: 22, alignItems: 'center', justifyContent: 'center' },
  track: { alignSelf: 'stretch', height: 6, borderRadius: radius.pill, backgroundColor: colors.inset },
  fill: { position: 'absolute', width: FILL_WIDTH, height: 6 },
  zeroTick: { position: 'absolute', width: 2, height: 22, backgroundColor: colors.text },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.pill,
  },
}));
