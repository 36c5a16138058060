import type { LatLon } from '@tarnway/core/geo/types';
import { t } from 'i18next';
import { UserError } from '../../features/errors/user-error';
import type { LocationController } from '../../features/location/location-controller';
import { selectCurrentFix } from '../../features/location/location-state';

const FIX_TIMEOUT_MS = 20_000;

/** Turns GPS on until the first fix. Any accuracy is sufficient for a search. */
export async function waitForPosition(location: LocationController): Promise<LatLon> {
  const currentFix = selectCurrentFix(location.store.getState());
  if (currentFix) return currentFix;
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
