import type { IconName } from '../../components/Icon';
import type { UploadSite } from '../../services/activity-uploader';
import type { Tone } from '../../styles/theme';

export const SITE_DETAILS: Record<UploadSite, { icon: IconName; tone: Tone; homeUrl: string }> = {
  strava: { icon: 'bicycle', tone: 'record', homeUrl: 'https://www.strava.com' },
  sicami: { icon: 'trail-sign', tone: 'success', homeUrl: 'https://www.sicami.com' },
};
