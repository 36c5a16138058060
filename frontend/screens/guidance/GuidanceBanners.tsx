import { Notice } from '../../components/Notice';
import { TargetBanner } from './TargetBanner';
import { useLocationNotice, useProgressNotice } from './useGuidanceNotice';
import { useGuidanceState } from './useGuidanceState';

/** One banner at a time, so that the map stays visible. */
function CurrentBanner() {
  const target = useGuidanceState((state) => state.target);
  const locationNotice = useLocationNotice();
  const progressNotice = useProgressNotice();
  // Without a current position, a distance and direction would mislead.
  if (locationNotice) return <Notice isFloating {...locationNotice} />;
  if (target) return <TargetBanner target={target} />;
  return progressNotice && <Notice isFloating {...progressNotice} />;
}

export function GuidanceBanners() {
  return useGuidanceState((state) => state.status === 'following') ? <CurrentBanner /> : null;
}
