import { lazy } from 'react';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    Chat: { id: string };
  }
}

export const chat: AppFeature = { screens: { Chat: lazy(() => import('./ChatPage')) } };
