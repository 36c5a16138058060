import type { LatLon } from '@tarnway/core/geo/types';
import { t } from 'i18next';
import { UserError } from '../../features/errors/user-error';
import type { LocationController } from '../../features/location/location-controller';

const FIX_TIMEOUT_MS = 20_000;
const MAX_FIX_AGE_MS = 120_000;

/** Uses a recent fix, or turns GPS on until the next one. Any accuracy is sufficient for a search. */
export async function waitForPosition(location: LocationController, nowMs: number): Promise<LatLon> {
  const lastFix = location.store.getState().fix;
  if (lastFix && nowMs - lastFix.timeMs <= MAX_FIX_AGE_MS) return lastFix;
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      unsubscribe();
      reject(new UserError(t('routeSearch.noPosition')));
    }, FIX_TIMEOUT_MS);
    const unsubscribe = location.subscribeToFixes('foreground', (fix) => {
      clearTimeout(timer);
      unsubscribe();
      resolve(fix);
    });
  });
}
