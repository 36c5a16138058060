import { UNIT_SYSTEMS } from '../../i18n/formatter';
import type { RecordingContext } from './recording-context';

/** Returns a function that speaks the split time if the committed distance has passed a kilometer or mile. */
export function createSplitAnnouncer({ store, settings, alerts }: RecordingContext): () => void {
  const getTotals = () => store.getState().statistics ?? { distanceM: 0, durationS: 0 };
  let start = getTotals();

  return function announceSplit() {
    const { longUnitM } = UNIT_SYSTEMS[settings.store.getState().units];
    const end = getTotals();
    const splitNumber = Math.floor(end.distanceM / longUnitM);
    if (splitNumber <= Math.floor(start.distanceM / longUnitM)) return;
    // Points do not fall on the split marks, so the time is scaled to one whole unit.
    const durationS = ((end.durationS - start.durationS) * longUnitM) / (end.distanceM - start.distanceM);
    start = end;
    alerts.speakSplit({ splitNumber, durationS });
  };
}
