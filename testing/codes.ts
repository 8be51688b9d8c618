import { encodeMyCode } from '@smart-community/core/doors/my-code';
import { phoneKeyApi } from '@smart-community/core/doors/phone-keys';
import { passApi } from '@smart-community/core/passes/api';
import { HOUR, toIso } from '@smart-community/core/time';
import { generateKeyPairSync, sign } from 'node:crypto';
import { standInApi } from '../cli/stand-in/api';

/** Registers a key for this person, and answers what makes their My Code for a given time. */
export async function myCodeOf(person) {
  const { publicKey, privateKey } = generateKeyPairSync('ed25519');
  const { keyId } = await person.call(phoneKeyApi.register, {
    body: { publicKey: publicKey.export({ format: 'jwk' }).x },
  });
  const codeAt = (issuedAt: number) =>
    encodeMyCode({ userId: person.userId, keyId, issuedAt }, message => sign(null, message, privateKey));
  return Object.assign(codeAt, { keyId });
}

export function twoHourPass(world, host, doorIds: string[], extra = {}) {
  const times = { validFrom: toIso(world.now()), validTo: toIso(world.now() + 2 * HOUR) };
  return host.call(passApi.create, { body: { visitorName: 'Test Visitor', doorIds, ...times, ...extra } });
}

export async function scan(world, id: string, code: string): Promise<boolean> {
  return (await world.stranger.call(standInApi.scan, { params: { id }, body: { code } })).opened;
}
