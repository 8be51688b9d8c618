import type { Door } from '@smart-community/core/doors/api';
import { phrase } from '@smart-community/core/phrase';
import { SECOND } from '@smart-community/core/time';
import { Vibration } from 'react-native';
import { create } from 'zustand';
import { onSignOut } from '../../../data/session';
import { unlock, type UnlockPath } from '../../../data/unlock';
import type { UnlockFailure, UnlockResult } from '../../../domain/unlock';
import { confirm, showToast } from '../../stores/feedback';

export type Attempt = UnlockResult | { ending: 'pending' };

const SHOWN_FOR = { opened: 3 * SECOND, failed: 15 * SECOND };

interface Attempts {
  byDoor: Record<string, Attempt | undefined>;
  failure: (UnlockFailure & { door: Door }) | null;
}

/** Held in memory only, so that a restarted app never finishes an old tap. */
export const useAttempts = create<Attempts>(() => ({ byDoor: {}, failure: null }));
onSignOut(() => useAttempts.setState({ byDoor: {}, failure: null }));

function show(doorId: string, attempt: Attempt | undefined): void {
  useAttempts.setState(({ byDoor }) => ({ byDoor: { ...byDoor, [doorId]: attempt } }));
}

export function dismissFailure(): void {
  useAttempts.setState({ failure: null });
}

export async function openDoor(door: Door, path: UnlockPath = 'either'): Promise<void> {
  if (useAttempts.getState().byDoor[door.id]?.ending === 'pending') return;
  dismissFailure();
  show(door.id, { ending: 'pending' });
  const result = await unlock(door, path);
  show(door.id, result);
  if (result.ending === 'opened') {
    Vibration.vibrate(60);
    showToast(phrase(`${door.name} is open`, `${door.name}已打开`));
  } else {
    useAttempts.setState({ failure: { ...result, door } });
  }
  const clear = (): void =>
    void (useAttempts.getState().byDoor[door.id] === result && show(door.id, undefined));
  setTimeout(clear, result.ending === 'opened' ? SHOWN_FOR.opened : SHOWN_FOR.failed);
}

/** The tap's eight seconds start at the answer. */
export async function askThenOpen(door: Door): Promise<void> {
  if (useAttempts.getState().byDoor[door.id]?.ending === 'pending') return;
  const title = phrase(`Open ${door.name}?`, `打开${door.name}？`);
  if (await confirm({ title, action: phrase('Open', '开门') })) await openDoor(door);
}

/** True when the failure on show is a refusal, which another way in would meet too. */
export function useWasRefused(): boolean {
  return useAttempts(({ failure }) => failure?.ending === 'refused');
}
