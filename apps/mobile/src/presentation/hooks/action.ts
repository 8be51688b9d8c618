import { useRef, useState } from 'react';
import { refreshReplies } from '../../data/cache';
import { wordsFor } from '../../domain/failure';
import { confirm, showToast, type Question } from '../stores/feedback';
import type { Wording } from './appearance';

export interface Action<Args extends unknown[]> {
  run(...args: Args): Promise<void>;
  isBusy: boolean;
}

interface Steps<Result> {
  ask?: Question;
  success?: Wording;
  onDone?(result: Result): void;
}

/** A change made with one button: asks if need be, runs once at a time, says how it went, and refreshes lists. */
export function useAction<Args extends unknown[], Result>(
  work: (...args: Args) => Promise<Result>,
  { ask, success, onDone }: Steps<Result> = {},
): Action<Args> {
  const [isBusy, setBusy] = useState(false);
  const isRunning = useRef(false);
  async function run(...args: Args): Promise<void> {
    if (isRunning.current || (ask && !(await confirm(ask)))) return;
    setBusy((isRunning.current = true));
    try {
      const result = await work(...args);
      if (success) showToast(success);
      onDone?.(result);
    } catch (error) {
      showToast(wordsFor(error), 'bad');
    } finally {
      setBusy((isRunning.current = false));
      void refreshReplies();
    }
  }
  return { run, isBusy };
}
