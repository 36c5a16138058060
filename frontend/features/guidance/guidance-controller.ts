import { reverseRouteLine } from '@tarnway/core/route/route-line';
import type { Fix } from '@tarnway/core/track/types';
import { t } from 'i18next';
import pLimit from 'p-limit';
import type { Unsubscribe } from '../../services/subscription';
import { UserError } from '../errors/user-error';
import type { FeatureContext } from '../feature-context';
import type { RouteChange, RoutesController } from '../routes/types';
import type { WaypointsController } from '../waypoints/types';
import { buildFollowedRoute, type FollowedRoute, type WaypointPass } from './followed-route';
import { listDestinationChoices, type DestinationChoice } from './guidance-progress';
import {
  createSession,
  muteSession,
  pauseSession,
  replaceWaypoints,
  reverseSession,
  type GuidanceCheckpoint,
  type GuidanceSession,
} from './guidance-session';
import { createGuidanceStorage } from './guidance-storage';
import { createSessionRunner, type RunnerDependencies } from './session-runner';

interface GuidanceDependencies extends RunnerDependencies {
  routes: RoutesController;
  waypoints: WaypointsController;
}

const MIN_BACKTRACK_LENGTH_M = 50;
const MAX_EXACT_BACKTRACK_POINT_COUNT = 10_000;
const BACKTRACK_TOLERANCE_M = 1;

export async function createGuidanceController(context: FeatureContext, dependencies: GuidanceDependencies) {
  const { location, routes, waypoints, recording, alerts } = dependencies;
  const storage = createGuidanceStorage(context.database);
  const { store, getSession, replaceSession, applyFix } = createSessionRunner(context, dependencies, storage);
  const enqueueCommand = pLimit(1);
  let unsubscribeFromFixes: Unsubscribe | null = null;
  let restoration = Promise.resolve();

  /** Resolves to null if the route no longer exists. A null `routeId` loads the backtrack. */
  async function loadRoute(routeId: string | null, isReversed = false): Promise<FollowedRoute | null> {
    const route = routeId === null ? null : await routes.readRoute(routeId);
    const line = routeId === null ? await storage.readBacktrackLine() : route;
    if (!line) return null;
    const routeWaypoints = route ? await waypoints.listRouteWaypoints(route.id) : [];
    const name = route?.name ?? t('guidance.backtrack.routeName');
    return buildFollowedRoute(name, isReversed ? reverseRouteLine(line) : line, routeWaypoints);
  }

  async function restoreSession(checkpoint: GuidanceCheckpoint): Promise<void> {
    try {
      const route = await loadRoute(checkpoint.routeId, checkpoint.isReversed);
      await replaceSession(route ? { ...checkpoint, route } : null);
    } catch (error) {
      // The checkpoint stays for the next start, and the scheduled notification tells the user that alerts stopped.
      store.setState(store.getInitialState());
      context.toasts.showError(error);
    }
  }

  /** Does nothing while idle. */
  function updateSession(computeSession: (session: GuidanceSession) => GuidanceSession | null): Promise<void> {
    return enqueueCommand(async () => {
      const session = getSession();
      if (session) await replaceSession(computeSession(session));
    });
  }

  async function startWithPermission(startSession: () => Promise<void>): Promise<boolean> {
    if (!(await location.requestPermission())) return false;
    await enqueueCommand(startSession);
    void alerts.requestNotificationPermission();
    return true;
  }

  /** Asks for location first, and resolves to whether guidance runs. An unfinished route keeps its progress. */
  function startGuidance(routeId: string): Promise<boolean> {
    return startWithPermission(async () => {
      const session = getSession();
      if (session?.routeId === routeId && !session.follower.hasArrived) {
        return replaceSession({ ...session, isPaused: false });
      }
      const route = await loadRoute(routeId);
      if (!route) throw new UserError(t('guidance.routeMissing'));
      await storage.deleteAll();
      await replaceSession(createSession(routeId, route));
    });
  }

  /** Follows the track of the current recording back to its start. */
  function startBacktrack(): Promise<boolean> {
    return startWithPermission(async () => {
      const { distanceM = 0, pointCount = 0 } = recording.store.getState().statistics ?? {};
      const toleranceM = pointCount > MAX_EXACT_BACKTRACK_POINT_COUNT ? BACKTRACK_TOLERANCE_M : undefined;
      const trackLine = await recording.readTrackLine(toleranceM);
      if (!trackLine || distanceM < MIN_BACKTRACK_LENGTH_M) throw new UserError(t('guidance.backtrack.tooShort'));
      const line = reverseRouteLine(trackLine);
      await storage.deleteAll();
      await storage.writeBacktrackLine(line);
      await replaceSession(createSession(null, buildFollowedRoute(t('guidance.backtrack.routeName'), line, [])));
    });
  }

  /** Returns the waypoints ahead, then the end of the route. */
  function listDestinations(): DestinationChoice[] {
    const session = getSession();
    return session ? listDestinationChoices(session, context.services.clock.getNowMs()) : [];
  }

  async function handleRouteChange({ routeId, type }: RouteChange): Promise<void> {
    const overview = await routes.readRouteOverview(routeId);
    await updateSession((session) => {
      if (session.routeId !== routeId) return session;
      if (!overview) return null;
      if (type !== 'reversed') return { ...session, route: { ...session.route, name: overview.name } };
      return { ...(session.isReversed ? session : reverseSession(session)), isReversed: false };
    });
  }

  async function reloadWaypoints(): Promise<void> {
    const { routeId } = store.getState();
    if (routeId === null) return;
    const routeWaypoints = await waypoints.listRouteWaypoints(routeId);
    await updateSession((session) =>
      session.routeId === routeId ? replaceWaypoints(session, routeWaypoints) : session,
    );
  }

  async function guideWithFix(fix: Fix): Promise<void> {
    await restoration;
    await applyFix(fix);
  }

  store.subscribe(({ status }, previousState) => {
    if (status === previousState.status) return;
    unsubscribeFromFixes?.();
    unsubscribeFromFixes = status === 'following' ? location.subscribeToFixes('background', guideWithFix) : null;
  });
  routes.subscribeToChanges(handleRouteChange);
  waypoints.store.subscribe(() => void reloadWaypoints().catch(context.toasts.showError));

  const checkpoint = await storage.readCheckpoint();
  if (checkpoint) {
    store.setState({ status: checkpoint.isPaused ? 'paused' : 'following', routeId: checkpoint.routeId });
    // Start-up does not wait for a long route to load. Fixes and commands do.
    restoration = enqueueCommand(restoreSession, checkpoint);
  }

  const stopGuidance = () => updateSession(() => null);
  return {
    store,
    startGuidance,
    startBacktrack,
    stopGuidance,
    listDestinations,
    /** Turns alerts and GPS off, and keeps the progress. */
    pauseGuidance: () => updateSession(pauseSession),
    resumeGuidance: async () => {
      if (await location.requestPermission()) await updateSession((session) => ({ ...session, isPaused: false }));
    },
    setOffRouteMuted: (isMuted: boolean) => updateSession((session) => muteSession(session, isMuted)),
    /** Changes the direction of travel only. The stored route stays as it is. */
    reverseGuidance: () => updateSession(reverseSession),
    declineReverse: () => updateSession((session) => ({ ...session, isReverseDeclined: true })),
    dismissWaypoint: () => updateSession((session) => ({ ...session, announcement: null })),
    /** `destination` is one of the route's passes, or null for its end. */
    setDestination: (destination: WaypointPass | null) =>
      updateSession((session) => ({ ...session, destination, hasWarnedOfSunset: false })),
    wipeData: stopGuidance,
  };
}
