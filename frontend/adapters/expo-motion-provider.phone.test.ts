import { computeAttitude, POSTURE_LEVELS } from '@tarnway/core/motion/attitude';
import { computeMagneticHeadingDeg } from '@tarnway/core/motion/heading';
import { Accelerometer, DeviceMotion, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { createExpoMotionProvider } from './expo-motion-provider';

jest.mock('expo-sensors', () => {
  function createSensor() {
    const listeners = new Set();
    return {
      listeners,
      isAvailableAsync: jest.fn(),
      setUpdateInterval: jest.fn(),
      addListener(listener) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
      emitEvent: (event) => listeners.forEach((listener) => listener(event)),
    };
  }
  return { Accelerometer: createSensor(), DeviceMotion: createSensor(), Magnetometer: createSensor() };
});

const SENSORS = [Accelerometer, DeviceMotion, Magnetometer];
const GRAVITY_MPS2 = 9.80665;
const LINEAR_ACCELERATION_MPS2 = [1.5, -2, 0.5];

/** Gravity in g as each platform's sensors report it: Android's points up, and iOS's points down. */
const POSES = [
  { name: 'flat', android: [0, 0, 1], ios: [0, 0, -1], posture: 'flat', pitchDeg: 0, rollDeg: 0 },
  {
    name: 'flat, top edge raised',
    android: [0, 0.5, 0.866],
    ios: [0, -0.5, -0.866],
    posture: 'flat',
    pitchDeg: 30,
    rollDeg: 0,
  },
  {
    name: 'flat, rolled right',
    android: [-0.5, 0, 0.866],
    ios: [0.5, 0, -0.866],
    posture: 'flat',
    pitchDeg: 0,
    rollDeg: 30,
  },
  { name: 'upright', android: [0, 1, 0], ios: [0, -1, 0], posture: 'upright', pitchDeg: 0, rollDeg: 0 },
  {
    name: 'upright, rolled left',
    android: [0.5, 0.866, 0],
    ios: [-0.5, -0.866, 0],
    posture: 'upright',
    pitchDeg: 0,
    rollDeg: -30,
  },
];

const getGravity = (name) => POSES.find((pose) => pose.name === name)[Platform.OS];
const createReading = ([x, y, z], timestamp = 100) => ({ x, y, z, timestamp });
const countListeners = () => SENSORS.reduce((count, sensor) => count + sensor.listeners.size, 0);
const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

/** Follows DeviceMotionModule.kt and DeviceMotionModule.swift. */
function createDeviceMotionEvent(gravityG) {
  const includingGravity = gravityG.map((componentG, axisIndex) => {
    const gravity = componentG * GRAVITY_MPS2;
    const accelerometer = LINEAR_ACCELERATION_MPS2[axisIndex] + gravity;
    return Platform.OS === 'android' ? accelerometer - 2 * gravity : accelerometer;
  });
  return {
    acceleration: createReading(LINEAR_ACCELERATION_MPS2),
    accelerationIncludingGravity: createReading(includingGravity),
  };
}

async function subscribeToSamples() {
  const samples = [];
  const unsubscribe = createExpoMotionProvider().subscribeToSamples((sample) => samples.push(sample));
  await flushPromises();
  return { samples, unsubscribe };
}

beforeEach(() => {
  for (const sensor of SENSORS) {
    sensor.listeners.clear();
    sensor.isAvailableAsync.mockResolvedValue(true);
  }
});

describe.each(POSES)('with the phone $name', ({ name, posture, pitchDeg, rollDeg }) => {
  const expectedAttitude = { pitchDeg: expect.closeTo(pitchDeg, 1), rollDeg: expect.closeTo(rollDeg, 1) };

  it('reads the attitude from device motion, without the linear acceleration', async () => {
    const { samples } = await subscribeToSamples();
    DeviceMotion.emitEvent(createDeviceMotionEvent(getGravity(name)));
    expect(computeAttitude(samples[0].down, POSTURE_LEVELS[posture])).toEqual(expectedAttitude);
  });

  it('reads the attitude from the accelerometer if there is no gyroscope', async () => {
    DeviceMotion.isAvailableAsync.mockResolvedValue(false);
    const { samples } = await subscribeToSamples();
    Accelerometer.emitEvent(createReading(getGravity(name)));
    expect(computeAttitude(samples[0].down, POSTURE_LEVELS[posture])).toEqual(expectedAttitude);
  });
});

it.each([
  ['flat', [0, 20, -40], 0],
  ['flat', [-20, 0, -40], 90],
  ['flat, rolled right', [20, 20, -34.64], 0],
  ['upright', [0, -40, 20], 180],
  ['upright', [20, -40, 0], 270],
])('with the phone %s in the field %j, reads a heading of %d°', async (name, fieldUt, expectedHeadingDeg) => {
  const { samples } = await subscribeToSamples();
  Magnetometer.emitEvent(createReading(fieldUt));
  DeviceMotion.emitEvent(createDeviceMotionEvent(getGravity(name)));
  expect(Math.round(computeMagneticHeadingDeg(samples[0].down, samples[0].magneticFieldUt)) % 360).toBe(
    expectedHeadingDeg,
  );
});

it('skips device motion events that lack a vector', async () => {
  const { samples } = await subscribeToSamples();
  DeviceMotion.emitEvent({ acceleration: createReading(LINEAR_ACCELERATION_MPS2) });
  DeviceMotion.emitEvent({ accelerationIncludingGravity: createReading([0, 0, -9.8]) });
  expect(samples).toEqual([]);
});

it('treats a zero magnetic field as unknown', async () => {
  const { samples } = await subscribeToSamples();
  Magnetometer.emitEvent(createReading([0, 0, 0]));
  DeviceMotion.emitEvent(createDeviceMotionEvent(getGravity('flat')));
  expect(samples[0].magneticFieldUt).toBeNull();
});

it('removes every listener on unsubscribe', async () => {
  const { unsubscribe } = await subscribeToSamples();
  expect(countListeners()).toBe(2);
  unsubscribe();
  expect(countListeners()).toBe(0);
});

it('starts no sensor after an immediate unsubscribe', async () => {
  createExpoMotionProvider().subscribeToSamples(jest.fn())();
  await flushPromises();
  expect(countListeners()).toBe(0);
});

it.each([
  ['a gyroscope', [DeviceMotion], { hasMotion: true, hasCompass: true }],
  ['a magnetometer', [Magnetometer], { hasMotion: true, hasCompass: false }],
  ['an accelerometer', [DeviceMotion, Accelerometer], { hasMotion: false, hasCompass: false }],
])('reports the capabilities of a phone without %s', async (_, missingSensors, expectedCapabilities) => {
  missingSensors.forEach((sensor) => sensor.isAvailableAsync.mockResolvedValue(false));
  expect(await createExpoMotionProvider().readCapabilities()).toEqual(expectedCapabilities);
});
