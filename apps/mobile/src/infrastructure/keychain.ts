import * as Keychain from 'react-native-keychain';

const serviceOf = (name: string): string => `org.smartcommunity.app.${name}`;

export async function readSecret(name: string): Promise<string | null> {
  const entry = await Keychain.getGenericPassword({ service: serviceOf(name) });
  return entry ? entry.password : null;
}

export async function writeSecret(name: string, value: string): Promise<void> {
  await Keychain.setGenericPassword(name, value, {
    service: serviceOf(name),
    // Readable from a pocket, and never copied to another phone by a backup.
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
}

export async function eraseSecret(name: string): Promise<void> {
  await Keychain.resetGenericPassword({ service: serviceOf(name) });
}
