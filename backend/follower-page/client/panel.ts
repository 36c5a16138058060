import { getElement, setElementText } from './dom';
import { getStatus, type FollowerState } from './follower-state';
import { buildPanelText, formatClockTime } from './panel-text';

const COPY_FEEDBACK_DURATION_MS = 2000;

export function renderPanel(state: FollowerState, nowMs: number): void {
  document.body.dataset.status = getStatus(state, nowMs);
  const text = buildPanelText(state, nowMs);
  for (const id of ['title', 'badge', 'subtitle', 'notice', 'note'] as const) setElementText(id, text[id]);

  const position = state.latest?.position ?? undefined;
  getElement('position').hidden = !position;
  setElementText('coordinates', position && `${position.lat.toFixed(5)}, ${position.lon.toFixed(5)}`);
  setElementText('coordinates-label', position && `Coordinates at ${formatClockTime(state, position.time, nowMs)}`);
}

export async function copyCoordinates(): Promise<void> {
  const coordinates = getElement('coordinates');
  try {
    await navigator.clipboard.writeText(coordinates.innerText);
    setElementText('copy-label', 'Copied');
  } catch {
    // The clipboard needs HTTPS and a permission. Selected text can be copied without either.
    getSelection()?.selectAllChildren(coordinates);
    setElementText('copy-label', 'Selected');
  }
  setTimeout(() => setElementText('copy-label', 'Copy'), COPY_FEEDBACK_DURATION_MS);
}
