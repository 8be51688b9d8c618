import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { say } from '@smart-community/core/phrase';
import { useSettings } from '../../data/settings';
import type { Tone } from '../constants/theme';
import type { Wording } from '../hooks/appearance';

export interface Toast {
  words: Wording;
  tone: Tone;
}

export interface Question {
  title: Wording;
  message?: Wording;
  /** The label of the button that goes ahead. */
  action: Wording;
  isDestructive?: boolean;
}

interface Feedback {
  toast: Toast | null;
  /** The open sheets. The last draws the toast, which would otherwise be beneath it. */
  sheets: string[];
  question: (Question & { answer(isYes: boolean): void }) | null;
}

export const useFeedback = create<Feedback>(() => ({ toast: null, sheets: [], question: null }));

export function showToast(words: Wording, tone: Tone = 'good'): void {
  useFeedback.setState({ toast: { words, tone } });
  AccessibilityInfo.announceForAccessibility(say(words, useSettings.getState().language));
}

/** Asks before something that cannot be undone. Close any open sheet first: iOS shows one at a time. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise(resolve => {
    const answer = (isYes: boolean): void => {
      useFeedback.setState({ question: null });
      resolve(isYes);
    };
    useFeedback.setState({ question: { ...question, answer } });
  });
}
