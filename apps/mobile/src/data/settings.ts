import type { InboxTopic } from '@smart-community/core/inbox/api';
import { languageOf, type Language } from '@smart-community/core/phrase';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceLocale, fixedServerUrl } from '../infrastructure/device';
import { storage } from '../infrastructure/storage';

/** What this phone remembers, signed in or not. */
export interface Settings {
  serverUrl: string | null;
  /** Names the current sign-in's cache and drafts. Null when signed out. */
  accountKey: string | null;
  communityId: string | null;
  language: Language;
  theme: 'system' | 'light' | 'dark';
  /** Multiplies the system's own text size. */
  textScale: number;
  mutedTopics: InboxTopic[];
  /** The server's clock minus this phone's. */
  clockOffset: number;
}

export const useSettings = create<Settings>()(
  persist(
    (): Settings => ({
      serverUrl: fixedServerUrl,
      accountKey: null,
      communityId: null,
      language: languageOf(deviceLocale()),
      theme: 'system',
      textScale: 1,
      mutedTopics: [],
      clockOffset: 0,
    }),
    { name: 'settings', version: 1, storage: createJSONStorage(() => storage), skipHydration: true },
  ),
);

export function changeSettings(changes: Partial<Settings>): void {
  useSettings.setState(changes);
}
