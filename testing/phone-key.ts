import { encodeMyCode } from '@smart-community/core/doors/my-code';
import { phoneKeyApi } from '@smart-community/core/doors/phone-keys';
import { generateKeyPairSync, sign } from 'node:crypto';

/** Registers a key for someone's sign-in, as their phone would, and makes their codes. */
export async function phoneKeyOf(person) {
  const { privateKey, publicKey: key } = generateKeyPairSync('ed25519');
  const publicKey = key.export({ format: 'jwk' }).x;
  const { keyId } = await person.call(phoneKeyApi.register, { body: { publicKey } });
  const signBytes = (message: Uint8Array) => sign(null, message, privateKey);
  const codeAt = (issuedAt: number, userId = person.userId) =>
    encodeMyCode({ userId, keyId, issuedAt }, signBytes);
  return { keyId, publicKey, sign: signBytes, codeAt };
}
