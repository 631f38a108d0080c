import Constants, { ExecutionEnvironment } from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { t } from '@/i18n';

import type { Notifier } from './notifier';

const CHANNEL = 'timers';
// Expo Go lacks the file, and shows an error each time that it is named.
const OWN_SOUND = Constants.executionEnvironment === ExecutionEnvironment.StoreClient ? null : { sound: 'timer.wav' };

// In front, the app rings by itself, so the notification only joins the list.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export const notifier: Notifier = {
  async askPermission() {
    // Android shows its prompt only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: t('timerChannel'),
        importance: Notifications.AndroidImportance.MAX,
        lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
        audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
        ...OWN_SOUND,
        enableVibrate: true,
        vibrationPattern: [0, 600, 300, 600, 300, 600],
      });
    }
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted' || !canAskAgain) return status === 'granted';
    return (await Notifications.requestPermissionsAsync()).status === 'granted';
  },

  async pendingIds() {
    const [scheduled, shown] = await Promise.all([
      Notifications.getAllScheduledNotificationsAsync(),
      Notifications.getPresentedNotificationsAsync(),
    ]);
    return [...scheduled, ...shown.map(({ request }) => request)].map(({ identifier }) => identifier);
  },

  async schedule({ id, at, title, body, target }) {
    // iOS drops the milliseconds, which would ring early or be refused as a date in the past.
    const date = Math.ceil(at / 1000) * 1000;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data: { ...target },
        sound: OWN_SOUND?.sound ?? 'default',
        interruptionLevel: 'timeSensitive',
        priority: Notifications.AndroidNotificationPriority.MAX,
      },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
    });
    // It may have been shown already, before the clock was put back.
    await Notifications.dismissNotificationAsync(id);
  },

  async cancel(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },

  onOpened(callback) {
    const open = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      callback(response.notification.request.content.data);
    };
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },

  openExactAlarmSettings:
    Platform.OS === 'android' && Platform.Version >= 34
      ? () =>
          startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
            data: `package:${Constants.expoConfig?.android?.package}`,
          })
      : null,
};
