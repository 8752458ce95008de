import * as Notifications from 'expo-notifications';

import type { NotificationService } from '../platform';

const CHANNEL_ID = 'rides';

export const notifications: NotificationService = {
  async requestPermission(channelName) {
    // Android 13 shows the permission prompt only once a channel exists. iOS ignores channels.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
  },

  async show({ title, body }) {
    if (!(await Notifications.getPermissionsAsync()).granted) return;
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true },
      trigger: { channelId: CHANNEL_ID },
    });
  },
};
