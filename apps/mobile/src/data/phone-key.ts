import { phoneKeyApi } from '@smart-community/core/doors/phone-keys';
import { create } from 'zustand';
import { eraseSecret, readSecret, writeSecret } from '../infrastructure/keychain';
import { call } from './api';
import { onSignOut } from './session';
import { useSettings } from './settings';

const SECRET = 'phone-key';

export interface PhoneKey {
  keyId: string;
  publicKey: string;
  secretKey: string;
  /** The sign-in that it belongs to. A keychain can outlive the app's other data. */
  accountKey: string;
}

/** `error` says why there is no key yet. */
export const usePhoneKey = create<{ key: PhoneKey | null; error: unknown }>(() => ({
  key: null,
  error: null,
}));

let registering: Promise<void> | null = null;

onSignOut(() => {
  registering = null;
  usePhoneKey.setState({ key: null, error: null });
  return eraseSecret(SECRET);
});

const isCurrent = ({ accountKey }: Pick<PhoneKey, 'accountKey'>): boolean =>
  accountKey === useSettings.getState().accountKey;

/** The key that this phone has registered, if any. It needs no network. */
export async function storedPhoneKey(): Promise<PhoneKey | null> {
  const stored = usePhoneKey.getState().key
    ? null
    : await readSecret(SECRET)
        .then(text => JSON.parse(text ?? 'null') as PhoneKey | null)
        .catch(() => null);
  if (stored && isCurrent(stored) && !usePhoneKey.getState().key) usePhoneKey.setState({ key: stored });
  return usePhoneKey.getState().key;
}

async function register(accountKey: string): Promise<void> {
  const stored = await storedPhoneKey();
  const { publicKey, secretKey } = stored ?? (await import('../infrastructure/signing')).newKeyPair();
  if (!isCurrent({ accountKey })) return;
  const { keyId } = await call(phoneKeyApi.register, { body: { publicKey } });
  if (keyId === stored?.keyId || !isCurrent({ accountKey })) return;
  // Written only now, so that a keychain that read as empty never costs an offline phone its key.
  const key = { keyId, publicKey, secretKey, accountKey };
  usePhoneKey.setState({ key, error: null });
  await writeSecret(SECRET, JSON.stringify(key));
}

/** Makes sure that the server knows this phone's key. Once that has worked, it does nothing until the next start. */
export function registerPhoneKey(): Promise<void> {
  const { accountKey } = useSettings.getState();
  if (!accountKey) return Promise.resolve();
  return (registering ??= register(accountKey).catch((error: unknown) => {
    if (!isCurrent({ accountKey })) return;
    registering = null;
    usePhoneKey.setState({ error });
  }));
}
