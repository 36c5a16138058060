import { createLiveMotionTracker, UNKNOWN_MOTION } from '@tarnway/core/track/live-motion';
import { createSegmentBuilder } from '@tarnway/core/track/segment-builder';
import type { Fix } from '@tarnway/core/track/types';
import { shallow } from 'zustand/vanilla/shallow';
import type { MonotonicClock } from './monotonic-clock';
import type { RecordingContext } from './recording-context';
import { createSignalMonitor } from './signal-monitor';
import type { TrackWriter } from './track-writer';

const MOTION_TIMEOUT_MS = 15_000;

/** What the segments before this one add up to. */
export interface SegmentOffset {
  nextSegmentIndex: number;
  elapsedMs: number;
}

interface SessionParts {
  writer: TrackWriter;
  trackClock: MonotonicClock;
  announceSplit(): void;
}

export type SegmentRecorder = ReturnType<typeof startSegmentRecorder>;

/** Records fixes and sensor readings from now until `stopRecorder`. */
export function startSegmentRecorder(context: RecordingContext, parts: SessionParts, offset: SegmentOffset) {
  const { store, location, sensors, settings, services } = context;
  const { writer, trackClock, announceSplit } = parts;
  const startMs = trackClock.getNowMs();
  const builder = createSegmentBuilder(offset.nextSegmentIndex, startMs, writer.addRecord);
  const signalMonitor = createSignalMonitor(context);
  const updateMotion = createLiveMotionTracker();
  let latestMotion = { motion: UNKNOWN_MOTION, timeMs: startMs };

  function publishLiveValues(): void {
    const nowMs = trackClock.getNowMs();
    const motion = nowMs - latestMotion.timeMs < MOTION_TIMEOUT_MS ? latestMotion.motion : UNKNOWN_MOTION;
    const state = {
      ...store.getState(),
      ...motion,
      speedMps: sensors.store.getState().values.speedSensor ?? motion.speedMps,
      elapsedS: Math.floor((offset.elapsedMs + nowMs - startMs) / 1000),
    };
    // A pause can begin while a fix waits for its commit.
    if (state.status === 'recording' && !shallow(state, store.getState())) store.setState(state);
  }

  async function recordFix(fix: Fix): Promise<void> {
    const timeMs = trackClock.convertSystemTime(fix.timeMs);
    const sensorValues = sensors.getSensorValues(services.clock.getNowMs());
    const keptFix = builder.addFix({ ...fix, timeMs }, sensorValues, settings.store.getState().gpsIntervalS);
    if (!keptFix) return;
    signalMonitor.handleKeptFix(fix.timeMs);
    await writer.commitOrReportFault();
    latestMotion = { motion: updateMotion(keptFix), timeMs };
    publishLiveValues();
    announceSplit();
  }

  const subscriptions = [
    location.subscribeToFixes('background', recordFix),
    sensors.acquireConnections(),
    sensors.subscribeToReadings((values, timeMs) => builder.addReading(values, trackClock.convertSystemTime(timeMs))),
  ];

  return {
    runScheduledWork(): void {
      publishLiveValues();
      signalMonitor.checkSignal(services.clock.getNowMs());
    },
    /** Passes the closing records to the writer. The caller commits them. */
    stopRecorder(): SegmentOffset {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      signalMonitor.stopMonitor();
      const endMs = trackClock.getNowMs();
      return { ...builder.closeSegment(endMs), elapsedMs: offset.elapsedMs + endMs - startMs };
    },
  };
}
