import { isAccurateFix } from '@tarnway/core/track/fix-accuracy';
import type { Fix } from '@tarnway/core/track/types';
import type { Unsubscribe } from '../../services/subscription';
import type { LocationController } from '../location/location-controller';

/** Holds the latest fix until it is sent. Followers see no accuracy, so an inaccurate fix is never shared. */
export function createPositionSource(location: LocationController) {
  let unsentFix: Fix | null = null;
  let unsubscribe: Unsubscribe | null = null;

  function keepLatestFix(fix: Fix): void {
    if (isAccurateFix(fix)) unsentFix = fix;
  }

  return {
    getUnsentFix: () => unsentFix,
    markAsSent(fix: Fix): void {
      if (unsentFix === fix) unsentFix = null;
    },
    setEnabled(isEnabled: boolean): void {
      if (isEnabled) {
        unsubscribe ??= location.subscribeToFixes('background', keepLatestFix);
      } else {
        unsubscribe?.();
        unsubscribe = null;
        unsentFix = null;
      }
    },
  };
}
