import { computeAgeMs, getStatus, type FollowerState, type FollowerStatus } from './follower-state';

interface PanelText {
  title?: string;
  badge?: string;
  subtitle?: string;
  notice?: string;
  note?: string;
}

const STATUS_TEXTS: Record<FollowerStatus, PanelText> = {
  loading: { title: 'Loading…' },
  waiting: {
    title: 'Waiting for a position',
    badge: 'Waiting',
    notice: 'Sharing has started. The map appears here as soon as their phone has GPS and signal.',
  },
  live: {
    badge: 'Live',
    note: 'This page refreshes by itself and draws the trail since you opened it. Updates can pause where there is no signal.',
  },
  stale: {
    badge: 'No update',
    notice:
      'This is their last known position. Having no signal is normal outdoors, often for hours. They may also have paused sharing.',
  },
  connectionLost: {
    title: 'Connection lost',
    badge: 'Reconnecting',
    notice: 'This page can’t reach Tarnway, so there may be a newer position. Check your connection. It keeps trying.',
  },
  expired: {
    title: 'Sharing ended',
    badge: 'Ended',
    notice: 'The link reached its planned end time. Ask for a new one to keep following.',
  },
  stopped: {
    title: 'Sharing ended',
    notice: 'This link no longer shows a position. Ask for a new one to keep following.',
  },
  unknown: {
    title: 'Link not found',
    notice: 'This link is incomplete or too old. Check that you copied all of it, or ask for a new one.',
  },
};

function formatTimeSpan(durationMs: number): string {
  const seconds = Math.max(0, Math.floor(durationMs / 1000));
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  if (minutes === 0) return `${seconds} s`;
  if (hours === 0) return `${minutes} min`;
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
}

/** In the follower's time zone, with the weekday unless it is today. */
export function formatClockTime(state: FollowerState, time: string, nowMs: number): string {
  const date = new Date(time);
  const clockTime = date.toLocaleTimeString(undefined, { timeStyle: 'short' });
  const isToday = date.toDateString() === new Date(nowMs + state.clockOffsetMs).toDateString();
  return isToday ? clockTime : `${clockTime} on ${date.toLocaleDateString('en', { weekday: 'long' })}`;
}

function describeExpiry(state: FollowerState, expiresAt: string, nowMs: number): string {
  const remainingMs = -computeAgeMs(state, expiresAt, nowMs);
  const clockTime = formatClockTime(state, expiresAt, nowMs);
  if (remainingMs <= 0 || state.phase === 'expired') return `Link expired at ${clockTime}`;
  return `Link expires at ${clockTime}, in ${formatTimeSpan(remainingMs)}`;
}

export function buildPanelText(state: FollowerState, nowMs: number): PanelText {
  const status = getStatus(state, nowMs);
  const statusText = STATUS_TEXTS[status];
  if (!state.latest) return statusText;

  const { position, expiresAt } = state.latest;
  const expiry = describeExpiry(state, expiresAt, nowMs);
  if (!position) return { ...statusText, note: expiry };

  const age = `Updated ${formatTimeSpan(computeAgeMs(state, position.time, nowMs))} ago`;
  if (!statusText.title) return { ...statusText, title: age, subtitle: expiry };
  const note = status === 'expired' ? `${expiry}. This position stays until you close or reload the page.` : expiry;
  return { ...statusText, subtitle: age, note };
}
