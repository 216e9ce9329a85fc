import type { LocalNotification, Notifications } from '@/services/notifications';

export class FakeNotifications implements Notifications {
  isAllowed = true;
  hasLaunchTap = false;
  schedule: readonly LocalNotification[] = [];
  readonly requestPermission = jest.fn(async () => this.isAllowed);
  readonly dismissDelivered = jest.fn(async () => {});
  private readonly listeners = new Set<() => void>();

  async hasPermission() {
    return this.isAllowed;
  }

  async replaceSchedule(notifications: readonly LocalNotification[]) {
    this.schedule = notifications;
  }

  subscribeToTaps(listener: () => void) {
    this.listeners.add(listener);
    if (this.hasLaunchTap) listener();
    this.hasLaunchTap = false;
    return () => void this.listeners.delete(listener);
  }

  emitTap() {
    this.listeners.forEach((listener) => listener());
  }
}
