import { showNotification, type DeviceNotification } from './notifications';

export function startRinging(notification: DeviceNotification, _duration: number): () => void {
  void showNotification(notification);
  return () => {};
}

/** A page has no service to run, so nothing below is ever offered. */
export const reach: 'service' | 'open' = 'open';

export async function startListeningService(_notification: DeviceNotification): Promise<void> {}
export async function stopListeningService(): Promise<void> {}
export async function openBatterySettings(): Promise<void> {}
