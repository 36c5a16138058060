/** Synthesizes the alert sounds in `frontend/assets/sounds/`. */
import { mkdirSync, writeFileSync } from 'node:fs';
import type { AlertType } from '@tarnway/frontend/services/alert-player';
import wavefile from 'wavefile';

interface Melody {
  fileName: string;
  /** 0 is a rest. A phone's speaker is loudest above about 800 Hz. */
  frequenciesHz: number[];
  noteDurationS: number;
  /** 0 holds each note like an alarm; a higher rate fades it like a bell. */
  decayPerS: number;
}

const OUTPUT_DIRECTORY = new URL('../../frontend/assets/sounds/', import.meta.url);
const SAMPLE_RATE_HZ = 22_050;
const PEAK_AMPLITUDE = 31_000;
/** Avoids a click at each end of a note. */
const FADE_DURATION_S = 0.008;
const THIRD_HARMONIC_GAIN = 0.25;

const MELODIES: Record<AlertType, Melody> = {
  offRoute: {
    fileName: 'off-route.wav',
    frequenciesHz: [1319, 932, 0, 1319, 932, 0, 1319, 932],
    noteDurationS: 0.17,
    decayPerS: 0,
  },
  onRoute: { fileName: 'on-route.wav', frequenciesHz: [880, 1319], noteDurationS: 0.24, decayPerS: 4 },
  waypoint: { fileName: 'waypoint.wav', frequenciesHz: [1568, 1568], noteDurationS: 0.45, decayPerS: 6 },
  arrival: {
    fileName: 'arrival.wav',
    frequenciesHz: [1047, 1319, 1568, 2093, 0, 1568, 2093],
    noteDurationS: 0.17,
    decayPerS: 4,
  },
  warning: { fileName: 'warning.wav', frequenciesHz: [784, 0, 784, 0, 784, 0, 784], noteDurationS: 0.2, decayPerS: 0 },
};

function synthesizeNote(frequencyHz: number, { noteDurationS, decayPerS }: Melody): number[] {
  return Array.from({ length: Math.round(noteDurationS * SAMPLE_RATE_HZ) }, (_, sampleIndex) => {
    const timeS = sampleIndex / SAMPLE_RATE_HZ;
    const fadeGain = Math.min(1, timeS / FADE_DURATION_S, (noteDurationS - timeS) / FADE_DURATION_S);
    const phase = 2 * Math.PI * frequencyHz * timeS;
    const wave = Math.sin(phase) + THIRD_HARMONIC_GAIN * Math.sin(3 * phase);
    return Math.round(PEAK_AMPLITUDE * fadeGain * Math.exp(-decayPerS * timeS) * wave);
  });
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const melody of Object.values(MELODIES)) {
  const samples = melody.frequenciesHz.flatMap((frequencyHz) => synthesizeNote(frequencyHz, melody));
  const waveFile = new wavefile.WaveFile();
  waveFile.fromScratch(1, SAMPLE_RATE_HZ, '16', samples);
  writeFileSync(new URL(melody.fileName, OUTPUT_DIRECTORY), waveFile.toBuffer());
}
