import { Mutex } from 'es-toolkit';
import * as Notifications from 'expo-notifications';

import { dateSchema } from '@Domain/fieldSchemas';

import type { PushService } from './PushService';

const CHANNEL_ID = 'reminders';

/** Android 13 shows the permission prompt only once a channel exists. iOS ignores the call. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Shift and workout reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createLocalPushService(): PushService {
  const scheduleMutex = new Mutex();

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async register() {
      await createChannel();
      if (!(await Notifications.requestPermissionsAsync()).granted) return false;
      // Android may deliver an inexact alarm an hour late, which is after the shift has started.
      return (await Notifications.requestExactAlarmPermissionsAsync()).granted;
    },

    onMessage(listener) {
      const handleResponse = (response: Notifications.NotificationResponse | null): void => {
        const date = dateSchema.safeParse(response?.notification.request.content.data?.date).data;
        if (date === undefined) return;
        Notifications.clearLastNotificationResponse();
        listener({ date });
      };
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },

    async schedule(messages) {
      // Interleaved calls would leave notifications of the older call pending.
      await scheduleMutex.acquire();
      try {
        await Notifications.cancelAllScheduledNotificationsAsync();
        for (const { id, title, body, date, triggerAt } of messages) {
          await Notifications.scheduleNotificationAsync({
            identifier: id,
            content: { title, body, data: { date }, sound: true },
            trigger: {
              type: Notifications.SchedulableTriggerInputTypes.DATE,
              date: triggerAt,
              channelId: CHANNEL_ID,
            },
          });
        }
      } finally {
        scheduleMutex.release();
      }
    },
  };
}
