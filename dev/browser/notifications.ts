import type { Notifications } from '@/services/notifications';

import { devSettings } from '../devSettings';
import { offsetClock } from '../standIns/clock';

const tapListeners = new Set<() => void>();
let deliveryTimer: ReturnType<typeof setTimeout> | undefined;

function checkPermission(): Promise<boolean> {
  return Promise.resolve(devSettings.getState().notifications === 'allowed');
}

function deliverNotification(body: string): void {
  const isTapped = window.confirm(`${body}\n\nOK taps this notification.`);
  if (isTapped) tapListeners.forEach((listener) => listener());
}

/** Delivers the next notification as a browser dialog, if the page is still open then. */
export const browserNotifications: Notifications = {
  hasPermission: checkPermission,
  requestPermission: checkPermission,

  replaceSchedule([nextNotification]) {
    clearTimeout(deliveryTimer);
    if (nextNotification) {
      const delayMs = nextNotification.deliveryTimeMs - offsetClock.getNow().getTime();
      deliveryTimer = setTimeout(() => deliverNotification(nextNotification.body), delayMs);
    }
    return Promise.resolve();
  },

  dismissDelivered: () => Promise.resolve(),

  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
