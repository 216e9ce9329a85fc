import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';

export interface LocalNotification {
  body: string;
  deliveryTimeMs: number;
}

/** Local notifications only. The app never registers with a push service. */
export interface Notifications {
  /** Shows no prompt. */
  hasPermission(): Promise<boolean>;
  /** Prompts if the system allows it, and resolves to whether the permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Cancels every pending notification, then schedules `notifications`. */
  replaceSchedule(notifications: readonly LocalNotification[]): Promise<void>;
  dismissDelivered(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns an unsubscriber. */
  subscribeToTaps(listener: () => void): () => void;
}

export const deviceNotifications: Notifications = {
  hasPermission: async () => (await getPermissionsAsync()).granted,

  async requestPermission() {
    if (Platform.OS === 'android') {
      // Android 13 shows its prompt only once a channel exists.
      await setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Daily reminder',
        importance: AndroidImportance.DEFAULT,
      });
    }
    return (await requestPermissionsAsync()).granted;
  },

  async replaceSchedule(notifications) {
    await cancelAllScheduledNotificationsAsync();
    for (const { body, deliveryTimeMs: date } of notifications) {
      await scheduleNotificationAsync({
        content: { body, sound: true },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
      });
    }
  },

  dismissDelivered: () => dismissAllNotificationsAsync(),

  subscribeToTaps(listener) {
    function reportTap(): void {
      clearLastNotificationResponse();
      listener();
    }

    const subscription = addNotificationResponseReceivedListener(reportTap);
    if (getLastNotificationResponse()) reportTap();
    return () => subscription.remove();
  },
};
