import { useEffect } from 'react';
import { create } from 'zustand';
import { accountStorage } from '../../../data/account-storage';
import { useSettings } from '../../../data/settings';
import type { DoorPreferences } from '../../../domain/door-order';

const NAME = 'door-preferences';
const none: DoorPreferences = { order: [], askFirst: [] };

/** By sign-in and community. */
const useLoaded = create<Record<string, DoorPreferences | undefined>>(() => ({}));

/** Undefined until read from storage, so that a tile never moves under a thumb or opens unasked. */
export function useDoorPreferences(): [
  DoorPreferences | undefined,
  (changed: DoorPreferences) => Promise<void>,
] {
  const owner = useSettings(({ accountKey, communityId }) => `${accountKey} ${communityId}`);
  const preferences = useLoaded(loaded => loaded[owner]);
  useEffect(() => {
    if (useLoaded.getState()[owner]) return;
    void accountStorage
      .read<DoorPreferences>(NAME)
      .catch(() => null)
      .then(stored => useLoaded.setState(loaded => ({ [owner]: loaded[owner] ?? stored ?? none })));
  }, [owner]);
  const save = (changed: DoorPreferences): Promise<void> => {
    useLoaded.setState({ [owner]: changed });
    return accountStorage.write(NAME, changed);
  };
  return [preferences, save];
}
