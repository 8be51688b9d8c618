import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    Chat: { id: string };
  }
}

export const chat: AppFeature = { screens: { Chat: onDemand(() => import('./ChatPage')) } };
