import { formatDuration } from 'date-fns';

/** Spells the units out, because speech engines read "12:05" as a time of day. */
export function formatSpokenDuration(durationS: number): string {
  const roundedS = Math.round(durationS);
  return formatDuration({ minutes: Math.floor(roundedS / 60), seconds: roundedS % 60 });
}
