import { create } from 'zustand';
import type { AppLink } from '../../domain/links';

/** The link that opened the app, until a screen has dealt with it. */
export const useLink = create<{ link: AppLink | null }>(() => ({ link: null }));
