import { onSignOut } from './session';

/** By door id, the public key that signs its Bluetooth results. Filled from the saved reply at each start. */
export const doorKeys = new Map<string, string>();
onSignOut(() => doorKeys.clear());
