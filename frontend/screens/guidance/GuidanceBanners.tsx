import { Notice } from '../../components/Notice';
import { TargetBanner } from './TargetBanner';
import { useLocationNotice, useProgressNotice } from './useGuidanceNotice';
import { useGuidanceState } from './useGuidanceState';

function FollowingBanners() {
  const target = useGuidanceState((state) => state.target);
  const locationNotice = useLocationNotice();
  const progressNotice = useProgressNotice();
  // Without a current position, a distance and direction would mislead.
  if (locationNotice) return <Notice isFloating {...locationNotice} />;
  return (
    <>
      {target && <TargetBanner target={target} />}
      {progressNotice && <Notice isFloating {...progressNotice} />}
    </>
  );
}

export function GuidanceBanners() {
  return useGuidanceState((state) => state.status === 'following') ? <FollowingBanners /> : null;
}
