import { useEffect, useMemo, useState } from 'react';
import { accountStorage } from '../../../data/account-storage';

const NAME = 'directory.bookmarks';
const MAX_RECENTS = 10;

interface Kept {
  favourites: string[];
  /** Latest first. */
  recents: string[];
}

export interface Bookmarks extends Kept {
  toggleFavourite(id: string): void;
  noteCall(id: string): void;
}

/** Favourites and recent calls, by entry id. They stay on the phone. */
export function useBookmarks(): Bookmarks {
  const [kept, setKept] = useState<Kept>({ favourites: [], recents: [] });
  useEffect(() => void accountStorage.read<Kept>(NAME).then(saved => saved && setKept(saved)), []);
  return useMemo(() => {
    const keep = (change: Partial<Kept>): void => {
      setKept({ ...kept, ...change });
      void accountStorage.write(NAME, { ...kept, ...change });
    };
    const without = (ids: string[], id: string): string[] => ids.filter(other => other !== id);
    const { favourites, recents } = kept;
    return {
      ...kept,
      toggleFavourite: id =>
        keep({ favourites: favourites.includes(id) ? without(favourites, id) : [...favourites, id] }),
      noteCall: id => keep({ recents: [id, ...without(recents, id)].slice(0, MAX_RECENTS) }),
    };
  }, [kept]);
}
