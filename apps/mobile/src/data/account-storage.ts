import { storage } from '../infrastructure/storage';
import { ACCOUNT_PREFIX } from './cache';
import { useSettings } from './settings';

function keyOf(name: string): string {
  const { accountKey, communityId } = useSettings.getState();
  return `${ACCOUNT_PREFIX}.${accountKey}.${communityId}.${name}`;
}

/** Drafts and other values of one account in one community. Sign-out erases them. */
export const accountStorage = {
  async read<Value>(name: string): Promise<Value | null> {
    return JSON.parse((await storage.getItem(keyOf(name))) ?? 'null') as Value | null;
  },
  write(name: string, value: unknown): Promise<void> {
    return storage.setItem(keyOf(name), JSON.stringify(value));
  },
  remove(name: string): Promise<void> {
    return storage.removeItem(keyOf(name));
  },
};
