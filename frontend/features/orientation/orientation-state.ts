import { normalizeBearingDeg } from '@tarnway/core/geo/angle';
import { computeMagnitude, type Vector } from '@tarnway/core/math/vector';
import {
  computeAttitude,
  detectPosture,
  POSTURE_LEVELS,
  type Attitude,
  type Posture,
} from '@tarnway/core/motion/attitude';
import { isFieldDisturbed, type GeomagneticField } from '@tarnway/core/motion/geomagnetic-field';
import { computeMagneticHeadingDeg } from '@tarnway/core/motion/heading';
import type { MotionSample } from '@tarnway/core/motion/types';
import type { MotionCapabilities } from '../../services/motion-provider';
import type { Settings } from '../settings/settings-schema';

/** It changes with every motion sample, so a component selects rounded values from it. */
export interface OrientationState extends MotionCapabilities {
  /** Null while the sensors are off. */
  down: Vector | null;
  magneticHeadingDeg: number | null;
  posture: Posture;
  needsCalibration: boolean;
  /** The down vector that "Set level" stored. */
  mountLevel: Vector | null;
  /** Null until a position is known. */
  geomagneticField: GeomagneticField | null;
}

export function applyMotionSample(state: OrientationState, sample: MotionSample): Partial<OrientationState> {
  const { down, magneticFieldUt } = sample;
  const posture = detectPosture(down, state.posture);
  if (!magneticFieldUt) return { down, posture };
  return {
    down,
    posture,
    magneticHeadingDeg: computeMagneticHeadingDeg(down, magneticFieldUt),
    needsCalibration: isFieldDisturbed(
      computeMagnitude(magneticFieldUt),
      state.geomagneticField,
      state.needsCalibration,
    ),
  };
}

/** True north needs the declination. Until that is known, headings refer to magnetic north. */
export function selectHeadingDeg(state: OrientationState, northReference: Settings['northReference']): number | null {
  if (state.magneticHeadingDeg === null) return null;
  const declinationDeg = northReference === 'true' ? (state.geomagneticField?.declinationDeg ?? 0) : 0;
  return normalizeBearingDeg(state.magneticHeadingDeg + declinationDeg);
}

export function selectAttitude({ down, mountLevel, posture }: OrientationState): Attitude | null {
  return down && computeAttitude(down, mountLevel ?? POSTURE_LEVELS[posture]);
}
