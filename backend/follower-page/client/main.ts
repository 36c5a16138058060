import { getElement } from './dom';
import { fetchLatest, parseSessionId } from './fetch-latest';
import { applyPollResult, INITIAL_STATE, isFinalState } from './follower-state';
import { copyCoordinates, renderPanel } from './panel';
import { createPositionMap, type PositionMap } from './position-map';

const POLL_INTERVAL_MS = 15_000;
const RENDER_INTERVAL_MS = 1000;

const sessionId = parseSessionId(location.pathname);
let state = INITIAL_STATE;
let positionMap: PositionMap | undefined;
let isPolling = false;

function renderMap(): void {
  const position = state.latest?.position;
  getElement('map-area').hidden = !position;
  if (!position) return;
  positionMap ??= createPositionMap(position);
  positionMap.moveMarker(position);
}

async function pollSession(): Promise<void> {
  if (isPolling || isFinalState(state)) return;
  isPolling = true;
  const result = await fetchLatest(sessionId);
  isPolling = false;
  state = applyPollResult(state, result, Date.now());
  renderPanel(state, Date.now());
  renderMap();
}

getElement('copy').addEventListener('click', () => void copyCoordinates());
setInterval(() => renderPanel(state, Date.now()), RENDER_INTERVAL_MS);
setInterval(() => void pollSession(), POLL_INTERVAL_MS);
addEventListener('online', () => void pollSession());
// A phone suspends the timers of a hidden page.
document.addEventListener('visibilitychange', () => {
  if (!document.hidden) void pollSession();
});
void pollSession();
