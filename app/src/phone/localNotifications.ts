import * as Expo from 'expo-notifications';
import type { LocalNotification, Notifications } from '../core/ports/Notifications';

const CHANNEL = 'reminders';

/** No handler is set, so none appears over the open app, during a presentation for one. */
export function localNotifications(): Notifications {
  let latest = Promise.resolve();
  return {
    permitted: async () => (await Expo.getPermissionsAsync()).granted,
    async requestPermission() {
      await createChannel();
      const ios = { allowAlert: true, allowSound: true };
      return (await Expo.requestPermissionsAsync({ ios })).granted;
    },
    // In turn, or an earlier list could still be arriving after a later one has cancelled it.
    schedule: (notifications) =>
      (latest = latest.catch(() => undefined).then(() => replaceAll(notifications))),
  };
}

/** Android asks for permission only once there is a channel. iOS ignores this. */
const createChannel = () =>
  Expo.setNotificationChannelAsync(CHANNEL, {
    name: 'Reminders',
    importance: Expo.AndroidImportance.DEFAULT,
    showBadge: false,
  });

async function replaceAll(notifications: LocalNotification[]) {
  await Expo.cancelAllScheduledNotificationsAsync();
  await createChannel();
  for (const { at, text } of notifications) {
    // iOS rounds down to the second, and rejects a time that has passed.
    if (at < Date.now() + 2000) continue;
    await Expo.scheduleNotificationAsync({
      content: { body: text, sound: true },
      trigger: { type: Expo.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
    });
  }
}
