import type { InboxMessage } from '@smart-community/core/inbox/api';
import type { LiveSource } from '@smart-community/core/live-events';
import { phrase, type Language } from '@smart-community/core/phrase';
import { AppState } from 'react-native';
import { clearNotifications, showNotification } from './notifications';

export interface PushService {
  register(): Promise<void>;
  /** Returns the function that stops listening. */
  onMessage(listener: (message: InboxMessage) => void): () => void;
  unregister(): Promise<void>;
}

interface PushPreferences {
  language(): Language;
  wants(message: InboxMessage): boolean;
}

const channelName = phrase('Community messages', '小区消息');

/** Turns socket events into notifications on the device. No vendor is involved, and nothing is stored remotely. */
export function createLocalPush(source: LiveSource, preferences: PushPreferences): PushService {
  const listeners = new Set<(message: InboxMessage) => void>();
  let stopListening: (() => void) | undefined;

  function deliver(message: InboxMessage): void {
    if (!preferences.wants(message)) return;
    for (const listener of listeners) listener(message);
    // In the foreground the app shows its own banner.
    if (AppState.currentState === 'active') return;
    const language = preferences.language();
    const { id, title, body } = message;
    // A refused permission is the person's choice, and the message still waits behind the bell.
    showNotification({
      id,
      title: title[language],
      body: body[language],
      channelName: channelName[language],
    }).catch(() => {});
  }

  return {
    async register() {
      stopListening ??= source.listen('inbox:new', deliver);
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async unregister() {
      stopListening?.();
      stopListening = undefined;
      await clearNotifications();
    },
  };
}
