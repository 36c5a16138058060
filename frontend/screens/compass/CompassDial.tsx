import { getCompassPoint, RADIANS_PER_DEGREE } from '@tarnway/core/geo/angle';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { createAngleRange, DIAL_UNIT_COUNT, DIAL_VIEW_BOX } from '../../components/instruments/dial-geometry';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { brandColors } from '../../styles/theme';
import { radius } from '../../styles/tokens';
import { CompassRose } from './CompassRose';

const LABEL_RADIUS = 112;
const ITEM_SIZE = 32;
const MIN_SIZE_FOR_LARGE_LABELS = 280;

interface DialProps {
  size: number;
  headingDeg: SharedValue<number>;
}

interface DialItemProps extends DialProps {
  bearingDeg: number;
  /** From the center of the dial, in points. */
  distance: number;
  children: ReactNode;
}

/** Travels with the dial, and counter-rotates to stay upright. */
function DialItem({ size, headingDeg, bearingDeg, distance, children }: DialItemProps) {
  const styles = useStyles();
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${headingDeg.get()}deg` }] }));
  const left = (size - ITEM_SIZE) / 2 + distance * Math.sin(bearingDeg * RADIANS_PER_DEGREE);
  const top = (size - ITEM_SIZE) / 2 - distance * Math.cos(bearingDeg * RADIANS_PER_DEGREE);
  return <Animated.View style={[styles.item, { left, top }, rotationStyle]}>{children}</Animated.View>;
}

const DialLabels = memo(function DialLabels({ size, headingDeg }: DialProps) {
  const { t } = useTranslation();
  const isLarge = size >= MIN_SIZE_FOR_LARGE_LABELS;
  const distance = (LABEL_RADIUS * size) / DIAL_UNIT_COUNT;
  return createAngleRange(0, 330, 30).map((bearingDeg) => (
    <DialItem key={bearingDeg} size={size} headingDeg={headingDeg} bearingDeg={bearingDeg} distance={distance}>
      {bearingDeg % 90 === 0 ? (
        <AppText
          variant={isLarge ? 'title' : 'label'}
          tone={bearingDeg === 0 ? 'record' : undefined}
          allowFontScaling={false}
        >
          {t(`compass.points.${getCompassPoint(bearingDeg)}`)}
        </AppText>
      ) : (
        <AppText variant={isLarge ? 'caption' : 'micro'} tone="neutral" allowFontScaling={false}>
          {bearingDeg}
        </AppText>
      )}
    </DialItem>
  ));
});

interface CompassDialProps extends DialProps {
  /** False fades the dial, so that its resting needle is not taken for north. */
  hasHeading: boolean;
  targetBearingDeg: number | null;
}

export function CompassDial({ size, headingDeg, hasHeading, targetBearingDeg }: CompassDialProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${-headingDeg.get()}deg` }] }));
  return (
    <View style={{ width: size, height: size, opacity: hasHeading ? 1 : 0.25 }}>
      <Animated.View testID="compass-dial" style={rotationStyle}>
        <CompassRose size={size} />
        {hasHeading && <DialLabels size={size} headingDeg={headingDeg} />}
        {targetBearingDeg !== null && (
          <DialItem size={size} headingDeg={headingDeg} bearingDeg={targetBearingDeg} distance={(size - ITEM_SIZE) / 2}>
            <View style={styles.target}>
              <Icon name="flag" size={14} color={colors.onTone} />
            </View>
          </DialItem>
        )}
      </Animated.View>
      <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX} style={StyleSheet.absoluteFill}>
        <Path
          d="M0-147-13-173h26z"
          fill={brandColors.turquoise}
          stroke={colors.page}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  item: { position: 'absolute', width: ITEM_SIZE, height: ITEM_SIZE, alignItems: 'center', justifyContent: 'center' },
  target: {
    width: ITEM_SIZE,
    height: ITEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.card,
    borderRadius: radius.pill,
    backgroundColor: tones.route.main,
  },
}));
