import { useTranslation } from 'react-i18next';
import type { NoticeProps } from '../../components/Notice';
import { WAYPOINT_ICONS, WAYPOINT_TONES } from '../../components/waypoint-icons';
import { useRuntime } from '../../contexts/RuntimeContext';
import { getWaypointLabel } from '../../features/guidance/alert-text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStoreValue } from '../../hooks/useStoreValue';
import { useGuidanceState } from './useGuidanceState';

const MAX_NOTE_LENGTH = 120;

/** Explains why no usable fix arrives, or returns null if fixes do. */
export function useLocationNotice(): NoticeProps | null {
  const { t } = useTranslation();
  const { location } = useRuntime();
  const availability = useStoreValue(location.store, (state) => state.availability);
  const signal = useStoreValue(location.store, (state) => state.signal);
  const [requestPermission] = useAsyncAction(location.requestPermission);
  if (availability !== 'available') {
    return {
      icon: 'location',
      tone: 'danger',
      title: t('guidance.locationOff.title'),
      message: t('guidance.locationOff.message'),
      actions: [{ label: t('guidance.locationOff.action'), onPress: requestPermission }],
    };
  }
  if (signal !== 'lost' && signal !== 'weak') return null;
  return {
    icon: 'cellular',
    tone: 'premium',
    title: t(signal === 'lost' ? 'guidance.signalLost.title' : 'guidance.signalLost.weakTitle'),
    message: t('guidance.signalLost.message'),
  };
}

/** The most important message about the user's progress, or null if there is none. */
export function useProgressNotice(): NoticeProps | null {
  const { t } = useTranslation();
  const { guidance } = useRuntime();
  const state = useGuidanceState(({ arrival, routeName, destination, isReverseOffered, announcedWaypoint }) => {
    return { arrival, routeName, destination, isReverseOffered, announcedWaypoint };
  });
  const [runCommand] = useAsyncAction((command: () => Promise<void>) => command());

  if (state.arrival === 'routeEnd') {
    return {
      icon: 'golf',
      tone: 'success',
      title: t('guidance.arrival'),
      message: state.routeName,
      actions: [{ label: t('guidance.end'), onPress: () => runCommand(guidance.stopGuidance) }],
    };
  }
  if (state.arrival && state.destination) {
    return {
      icon: 'moon',
      tone: 'success',
      title: t('guidance.destination.reached', { name: getWaypointLabel(state.destination.waypoint) }),
      message: t('guidance.destination.reachedMessage'),
      actions: [
        { label: t('guidance.destination.continue'), onPress: () => runCommand(() => guidance.setDestination(null)) },
        { label: t('guidance.destination.pause'), onPress: () => runCommand(guidance.pauseGuidance) },
      ],
    };
  }
  if (state.isReverseOffered) {
    return {
      icon: 'swap-vertical',
      tone: 'route',
      title: t('guidance.reverse.title'),
      message: t('guidance.reverse.message'),
      actions: [{ label: t('guidance.reverse.confirm'), onPress: () => runCommand(guidance.reverseGuidance) }],
      onDismiss: () => runCommand(guidance.declineReverse),
    };
  }
  if (!state.announcedWaypoint) return null;
  const { kind, note } = state.announcedWaypoint;
  return {
    icon: WAYPOINT_ICONS[kind],
    tone: WAYPOINT_TONES[kind],
    title: t('guidance.waypointNearby', { name: getWaypointLabel(state.announcedWaypoint) }),
    message: note.length > MAX_NOTE_LENGTH ? `${note.slice(0, MAX_NOTE_LENGTH)}…` : note,
    onDismiss: () => runCommand(guidance.dismissWaypoint),
  };
}
