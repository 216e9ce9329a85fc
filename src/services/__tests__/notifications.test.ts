import * as library from 'expo-notifications';
import { Platform } from 'react-native';

import { deviceNotifications } from '../notifications';

const mockCalls: string[] = [];

jest.mock('expo-notifications', () => {
  let lastResponse: object | null = {};
  return {
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationChannelAsync: async () => mockCalls.push('createChannel'),
    requestPermissionsAsync: async () => ({ granted: mockCalls.push('request') > 0 }),
    cancelAllScheduledNotificationsAsync: async () => mockCalls.push('cancel'),
    scheduleNotificationAsync: jest.fn(async () => mockCalls.push('schedule')),
    addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => (lastResponse = null),
  };
});

beforeEach(() => {
  mockCalls.length = 0;
});

it('creates Android’s channel before the permission request', async () => {
  await deviceNotifications.requestPermission();

  expect(mockCalls).toEqual(Platform.OS === 'android' ? ['createChannel', 'request'] : ['request']);
});

it('replaces the pending notifications with dated ones', async () => {
  await deviceNotifications.replaceSchedule([{ body: 'A note.', deliveryTimeMs: 1000 }]);

  expect(mockCalls).toEqual(['cancel', 'schedule']);
  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { body: 'A note.', sound: true },
    trigger: { type: 'date', date: 1000, channelId: 'reminders' },
  });
});

it('reports the tap that launched the app only once', () => {
  const listener = jest.fn();

  deviceNotifications.subscribeToTaps(listener);
  deviceNotifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});
