import * as Keychain from 'react-native-keychain';

// A keychain entry that holds nothing of worth: being allowed to read it is the proof.
const service = 'org.smartcommunity.app.lock';
const accessControl = Keychain.ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE;

export async function hasBiometrics(): Promise<boolean> {
  return (await Keychain.getSupportedBiometryType().catch(() => null)) !== null;
}

/** False if the person cancels or is not recognised. */
export function proveOwner(title: string): Promise<boolean> {
  return Keychain.getGenericPassword({ service, accessControl, authenticationPrompt: { title } }).then(
    Boolean,
    () => false,
  );
}

/** Reads the entry back, so that a lock which could not be opened is never turned on. */
export async function prepareLock(title: string): Promise<boolean> {
  const isStored = await Keychain.setGenericPassword('lock', 'lock', {
    service,
    accessControl,
    accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    storage: Keychain.STORAGE_TYPE.AES_GCM,
    authenticationPrompt: { title },
  }).then(Boolean, () => false);
  return isStored && proveOwner(title);
}
