import { askDoor } from '@smart-community/core/bluetooth/phone-side';
import type { Door } from '@smart-community/core/doors/api';
import { outcomes, type AccessReason } from '@smart-community/core/doors/outcomes';
import { bluetoothTroubles, type BluetoothTrouble } from '../domain/bluetooth';
import { noAnswer, type Tap, type UnlockResult } from '../domain/unlock';
import { connectToDoor } from '../infrastructure/bluetooth';
import { isSignedBy, sign } from '../infrastructure/signing';
import { doorKeys } from './door-keys';
import { storedPhoneKey } from './phone-key';

/** Android stops reporting devices after about five scans in thirty seconds. */
const MAX_CONNECTIONS = 2;

/** A phone runs one scan at a time, so taps on two doors take turns. */
let lastTurn: Promise<unknown> = Promise.resolve();

const troubled = (trouble: BluetoothTrouble): UnlockResult => ({
  ending: 'no_connection',
  words: bluetoothTroubles[trouble],
  trouble,
});

function resultOf(reason: string): UnlockResult {
  if (reason === 'opened') return { ending: 'opened' };
  if (reason === 'no_response') return noAnswer;
  // A newer gateway may give a reason that this app has no words for.
  const { words } = outcomes[reason as AccessReason] ?? outcomes.no_right;
  return { ending: 'refused', words };
}

async function exchange({ id: doorId, bleId }: Door, { requestId, timeLeft }: Tap): Promise<UnlockResult> {
  const key = await storedPhoneKey();
  const doorKey = doorKeys.get(doorId);
  if (!key || !doorKey || !bleId) return troubled('not_ready');
  // A broken link is worth another try: under one request id the door opens at most once.
  for (let tries = 0; tries < MAX_CONNECTIONS && timeLeft() > 0; tries++) {
    const link = await connectToDoor(bleId, timeLeft).catch(() => null);
    if (typeof link === 'string') return tries === 0 ? troubled(link) : noAnswer;
    if (!link) continue;
    const reason = await askDoor(link, {
      ...{ doorId, keyId: key.keyId, requestId, timeLeft },
      sign: message => sign(key.secretKey, message),
      isFromDoor: result => isSignedBy(doorKey, result),
    }).catch(() => null);
    await link.close();
    if (reason !== null) return resultOf(reason);
  }
  return noAnswer;
}

/** Uses neither the server nor a token. */
export function askByBluetooth(door: Door, tap: Tap): Promise<UnlockResult> {
  const turn = lastTurn.then(() => exchange(door, tap)).catch(() => noAnswer);
  lastTurn = turn;
  return turn;
}
