import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { BEZEL_RADIUS, DIAL_UNIT_COUNT } from '../../components/instruments/dial-geometry';
import {
  HorizonFrame,
  PitchLadder,
  RollScale,
  SkyAndGround,
  UNITS_PER_PITCH_DEGREE,
  type LayerProps,
} from './horizon-layers';

/** Keeps the pitch ladder clear of the roll pointer. */
const LADDER_TOP_INSET = 68;

interface HorizonDialProps extends LayerProps {
  pitchDeg: SharedValue<number>;
  rollDeg: SharedValue<number>;
}

/** Static drawings that move through view transforms, so that a sample redraws no SVG. */
export function HorizonDial({ size, isThumbnail, pitchDeg, rollDeg }: HorizonDialProps) {
  const scale = size / DIAL_UNIT_COUNT;
  const faceSize = 2 * BEZEL_RADIUS * scale;
  const ladderInset = LADDER_TOP_INSET * scale;
  const pointsPerDegree = UNITS_PER_PITCH_DEGREE * scale;
  const rollStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${-rollDeg.get()}deg` }] }));
  const pitchStyle = useAnimatedStyle(() => ({ transform: [{ translateY: pitchDeg.get() * pointsPerDegree }] }));
  return (
    <View style={[styles.window, { width: size, height: size }]}>
      <View style={[styles.window, { width: faceSize, height: faceSize, borderRadius: faceSize / 2 }]}>
        <Animated.View style={[styles.window, { width: size, height: size }, rollStyle]}>
          <Animated.View style={[styles.overlay, pitchStyle]}>
            <SkyAndGround size={size} isThumbnail={isThumbnail} />
          </Animated.View>
          {!isThumbnail && (
            <>
              <View
                style={[styles.window, styles.overlay, { top: ladderInset, bottom: 0, paddingBottom: ladderInset }]}
              >
                <Animated.View style={pitchStyle}>
                  <PitchLadder size={size} />
                </Animated.View>
              </View>
              <RollScale size={size} />
            </>
          )}
        </Animated.View>
      </View>
      <HorizonFrame size={size} isThumbnail={isThumbnail} />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  overlay: { position: 'absolute' },
});
