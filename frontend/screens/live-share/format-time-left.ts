import type { LiveSession } from '../../features/live-share/live-share-state';
import { formatTimeSpan } from '../../i18n/formatter';

export function formatTimeLeft({ expiresAtMs }: LiveSession, nowMs: number): string {
  return formatTimeSpan((expiresAtMs - nowMs) / 1000);
}
