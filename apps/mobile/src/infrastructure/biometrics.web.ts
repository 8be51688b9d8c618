// A browser has no keychain to put behind a fingerprint, so the lock is not offered there.
export const hasBiometrics = async (): Promise<boolean> => false;
export const proveOwner = async (_title: string): Promise<boolean> => false;
export const prepareLock = async (_title: string): Promise<boolean> => false;
