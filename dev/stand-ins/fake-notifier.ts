import type { LocalNotification, Notifier, ScheduledNotification } from '@tarnway/frontend/services/notifier';
import type { StandInContext } from './stand-in-context';
import { createStandInStore } from './stand-in-store';

interface NotifierState {
  isPermissionGranted: boolean;
  scheduled: ScheduledNotification[];
  /** The notification shade. */
  shown: LocalNotification[];
}

function omitNotification<Item extends LocalNotification>(notifications: Item[], id: string): Item[] {
  return notifications.filter((notification) => notification.id !== id);
}

/** As on a phone, scheduled notifications outlive the process and fire with the screen off. */
export function createFakeNotifier({ stateStorage, clock }: StandInContext) {
  const store = createStandInStore<NotifierState>(stateStorage, 'notifier', {
    isPermissionGranted: true,
    scheduled: [],
    shown: [],
  });

  function deliverNotification({ id, title, body }: LocalNotification): void {
    if (!store.getState().isPermissionGranted) return;
    store.setState(({ shown }) => ({ shown: [...omitNotification(shown, id), { id, title, body }] }));
  }

  clock.subscribeToSteps((nowMs) => {
    for (const notification of store.getState().scheduled.filter(({ timeMs }) => timeMs <= nowMs)) {
      store.setState(({ scheduled }) => ({ scheduled: omitNotification(scheduled, notification.id) }));
      deliverNotification(notification);
    }
  });

  const notifier: Notifier = {
    requestPermission: async () => store.getState().isPermissionGranted,
    showNotification: async (notification) => deliverNotification(notification),
    async scheduleNotification(notification) {
      store.setState(({ scheduled }) => ({
        scheduled: [...omitNotification(scheduled, notification.id), notification],
      }));
    },
    async cancelNotification(id) {
      store.setState(({ scheduled, shown }) => ({
        scheduled: omitNotification(scheduled, id),
        shown: omitNotification(shown, id),
      }));
    },
  };
  return { ...notifier, store };
}
