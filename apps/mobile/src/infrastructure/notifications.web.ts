import type { DeviceNotification } from './notifications';

const shown = new Set<Notification>();

export async function askToNotify(): Promise<void> {
  await globalThis.Notification?.requestPermission();
}

export async function showNotification({ id, title, body }: DeviceNotification): Promise<void> {
  if (globalThis.Notification?.permission !== 'granted') return;
  const notification = new Notification(title, { body, tag: id });
  notification.onclose = () => shown.delete(notification);
  shown.add(notification);
}

export async function clearNotifications(): Promise<void> {
  for (const notification of shown) notification.close();
}
