import {
  computeMagnitude,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vector,
} from '@tarnway/core/math/vector';
import { createLowPassFilter } from '@tarnway/core/motion/low-pass-filter';
import type { MotionSample } from '@tarnway/core/motion/types';
import { Accelerometer, DeviceMotion, Magnetometer, type DeviceMotionMeasurement } from 'expo-sensors';
import { Platform } from 'react-native';
import type { MotionProvider } from '../services/motion-provider';

/** Android 12 and later may deliver only about 5 samples a second; the instruments interpolate between them. */
const SAMPLE_INTERVAL_MS = 66;
const SMOOTHING_TIME_CONSTANT_S = 0.15;

type SensorSubscription = ReturnType<typeof DeviceMotion.addListener>;
type GravityListener = (gravity: Vector, timeS: number) => void;

function subscribeToFusedGravity(listener: GravityListener): SensorSubscription {
  DeviceMotion.setUpdateInterval(SAMPLE_INTERVAL_MS);
  // Android omits each vector until its sensor has reported once.
  return DeviceMotion.addListener(
    ({ acceleration, accelerationIncludingGravity }: Partial<DeviceMotionMeasurement>) => {
      if (!acceleration || !accelerationIncludingGravity) return;
      listener(subtractVectors(accelerationIncludingGravity, acceleration), accelerationIncludingGravity.timestamp);
    },
  );
}

/** For phones without a gyroscope. Android reports the reaction to gravity, and iOS gravity itself. */
function subscribeToAccelerometerGravity(listener: GravityListener): SensorSubscription {
  const sign = Platform.OS === 'android' ? -1 : 1;
  Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
  return Accelerometer.addListener((measurement) => listener(scaleVector(measurement, sign), measurement.timestamp));
}

function subscribeToMagneticField(listener: (magneticFieldUt: Vector) => void): SensorSubscription {
  const filterField = createLowPassFilter(SMOOTHING_TIME_CONSTANT_S);
  Magnetometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
  return Magnetometer.addListener((measurement) => {
    // iOS reports a zero field until the magnetometer is calibrated.
    if (computeMagnitude(measurement) > 0) listener(filterField(measurement, measurement.timestamp));
  });
}

async function readSensorAvailability() {
  const [hasDeviceMotion, hasAccelerometer, hasMagnetometer] = await Promise.all([
    DeviceMotion.isAvailableAsync(),
    Accelerometer.isAvailableAsync(),
    Magnetometer.isAvailableAsync(),
  ]);
  const hasMotion = hasDeviceMotion || hasAccelerometer;
  return { hasDeviceMotion, hasMotion, hasCompass: hasMotion && hasMagnetometer };
}

function startSensors(
  { hasDeviceMotion, hasCompass }: Awaited<ReturnType<typeof readSensorAvailability>>,
  listener: (sample: MotionSample) => void,
): SensorSubscription[] {
  const filterGravity = createLowPassFilter(SMOOTHING_TIME_CONSTANT_S);
  const subscribeToGravity = hasDeviceMotion ? subscribeToFusedGravity : subscribeToAccelerometerGravity;
  let magneticFieldUt: Vector | null = null;
  const gravitySubscription = subscribeToGravity((gravity, timeS) =>
    listener({ down: normalizeVector(filterGravity(gravity, timeS)), magneticFieldUt }),
  );
  if (!hasCompass) return [gravitySubscription];
  return [gravitySubscription, subscribeToMagneticField((fieldUt) => (magneticFieldUt = fieldUt))];
}

export function createExpoMotionProvider(): MotionProvider {
  return {
    async readCapabilities() {
      const { hasMotion, hasCompass } = await readSensorAvailability();
      return { hasMotion, hasCompass };
    },
    subscribeToSamples(listener) {
      let subscriptions: SensorSubscription[] = [];
      let isSubscribed = true;
      readSensorAvailability()
        .then((availability) => {
          if (isSubscribed && availability.hasMotion) subscriptions = startSensors(availability, listener);
        })
        .catch((error: unknown) => console.error('startSensors failed', error));
      return () => {
        isSubscribed = false;
        subscriptions.forEach((subscription) => subscription.remove());
      };
    },
  };
}
