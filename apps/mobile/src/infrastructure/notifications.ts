import notifee, { AndroidImportance } from 'react-native-notify-kit';

export interface DeviceNotification {
  id: string;
  title: string;
  body: string;
  /** What Android's settings call this app's notifications. */
  channelName: string;
}

export async function askToNotify(): Promise<void> {
  await notifee.requestPermission();
}

export async function showNotification({ channelName, ...content }: DeviceNotification): Promise<void> {
  const channelId = await notifee.createChannel({
    id: 'messages',
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    ...content,
    ios: { sound: 'default' },
    android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
  });
}

export async function clearNotifications(): Promise<void> {
  await notifee.cancelAllNotifications();
}
