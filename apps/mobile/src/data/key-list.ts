import { MAX_PAGE_SIZE } from '@smart-community/core/api/paging';
import { codeCheckApi, KEY_LIST_LIFETIME, type ListedKey } from '@smart-community/core/doors/code-checks';
import { isRefusal } from '../domain/failure';
import { accountStorage } from './account-storage';
import { call } from './api';
import { serverNow } from './server-clock';
import { useSettings } from './settings';

const INDEX = 'key-list';
/** Android cannot read back a stored value of over 2 MB, so the list is split by the key id's first letter. */
const SHELVES = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567'];
const shelfOf = (keyId: string): string => `${INDEX}.${keyId[0]}`;

const owner = (): string => `${useSettings.getState().accountKey} ${useSettings.getState().communityId}`;
const downloads = new Map<string, Promise<void>>();

export async function eraseKeyList(): Promise<void> {
  if ((await accountStorage.read(INDEX)) === null) return;
  await Promise.all([INDEX, ...SHELVES.map(shelfOf)].map(name => accountStorage.remove(name)));
}

/** When this phone's list was fetched, or null if it has none. An expired list is erased. */
export async function keyListSavedAt(): Promise<number | null> {
  const savedAt = await accountStorage.read<number>(INDEX);
  // Either way, so that setting the clock back does not keep a list for ever.
  if (savedAt !== null && Math.abs(serverNow() - savedAt) < KEY_LIST_LIFETIME) return savedAt;
  await eraseKeyList();
  return null;
}

export async function findListedKey(keyId: string): Promise<ListedKey | undefined> {
  return (await accountStorage.read<ListedKey[]>(shelfOf(keyId)))?.find(key => key.keyId === keyId);
}

async function download(maxAge: number): Promise<void> {
  const [forOwner, startedAt] = [owner(), serverNow()];
  if (startedAt - ((await keyListSavedAt()) ?? -Infinity) < maxAge) return;
  const keys: ListedKey[] = [];
  try {
    let cursor: string | undefined;
    do {
      const page = await call(codeCheckApi.keys, { query: { limit: MAX_PAGE_SIZE, cursor } });
      if (owner() !== forOwner) return;
      keys.push(...page.items);
      cursor = page.next ?? undefined;
    } while (cursor);
  } catch (error) {
    // Without a signal the old list serves until it expires.
    if (isRefusal(error) && owner() === forOwner) await eraseKeyList();
    return;
  }
  await Promise.all(
    SHELVES.map(letter =>
      accountStorage.write(
        shelfOf(letter),
        keys.filter(({ keyId }) => keyId[0] === letter),
      ),
    ),
  );
  if (owner() === forOwner) await accountStorage.write(INDEX, startedAt);
}

/** Fetches the list again if this phone's is older than `maxAge`. */
export function renewKeyList(maxAge: number): Promise<void> {
  const forOwner = owner();
  if (!downloads.has(forOwner))
    downloads.set(
      forOwner,
      download(maxAge).finally(() => downloads.delete(forOwner)),
    );
  return downloads.get(forOwner)!;
}
