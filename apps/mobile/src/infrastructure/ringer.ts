import { Platform, Vibration } from 'react-native';
import notifee, { AndroidCategory, AndroidImportance } from 'react-native-notify-kit';
import type { DeviceNotification } from './notifications';

const RHYTHM = [0, 800, 1200];

/** Rings for at most `duration`, or until the returned function is called. */
export function startRinging({ channelName, ...content }: DeviceNotification, duration: number): () => void {
  Vibration.vibrate(RHYTHM, true);
  const shown = notifee
    .createChannel({ id: 'calls', name: channelName, importance: AndroidImportance.HIGH, sound: 'default' })
    .then(channelId =>
      notifee.displayNotification({
        ...content,
        ios: { sound: 'default' },
        android: {
          channelId,
          smallIcon: 'ic_notification',
          category: AndroidCategory.CALL,
          pressAction: { id: 'default' },
          loopSound: true,
          lightUpScreen: true,
          timeoutAfter: Math.max(1, Math.round(duration)),
        },
      }),
    );
  // Without leave to notify, the phone still vibrates and shows the call.
  shown.catch(() => {});
  return () => {
    Vibration.cancel();
    shown.then(id => notifee.cancelNotification(id)).catch(() => {});
  };
}

/** `service` can be kept connected in a pocket. `open` rings only while the app is on screen. */
export const reach: 'service' | 'open' = Platform.OS === 'android' ? 'service' : 'open';

let endTask = (): void => {};
let changes: Promise<unknown> = Promise.resolve();

/** Call before the app starts. While the service's task is unfinished, Android lets timers and the socket run. */
export function registerListeningService(): void {
  notifee.registerForegroundService(() => new Promise(resolve => (endTask = resolve)));
  // A tap on a notification only has to bring the app forward.
  notifee.onBackgroundEvent(async () => {});
}

// A stop and the start that follows it must reach Android in that order.
function inOrder(change: () => Promise<unknown>): Promise<unknown> {
  return (changes = changes.then(change, change));
}

export function startListeningService({ channelName, ...content }: DeviceNotification): Promise<unknown> {
  return inOrder(async () => {
    const channelId = await notifee.createChannel({
      id: 'listening',
      name: channelName,
      importance: AndroidImportance.LOW,
    });
    await notifee.displayNotification({
      ...content,
      android: {
        channelId,
        smallIcon: 'ic_notification',
        asForegroundService: true,
        pressAction: { id: 'default' },
      },
    });
  });
}

export function stopListeningService(): Promise<unknown> {
  return inOrder(() => notifee.stopForegroundService().finally(endTask));
}

export function openBatterySettings(): Promise<void> {
  return notifee.openBatteryOptimizationSettings();
}
