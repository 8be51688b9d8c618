import { z } from 'zod';
import { route } from '../api/route';

export const KEY_ID_BYTES = 10;
export const SIGNATURE_BYTES = 64;

/** Ten random bytes in upper-case base32, chosen by the server. */
export const keyIdSchema = z.string().regex(/^[A-Z2-7]{16}$/);
/** A raw Ed25519 public key in unpadded base64url, as in a JWK's `x`. */
export const publicKeySchema = z.string().regex(/^[\w-]{42}[AEIMQUYcgkosw048]$/);

export const phoneKeyApi = {
  register: route({
    method: 'PUT',
    path: '/me/phone-key',
    summary: 'Register this phone’s public key, in place of any earlier one. It ends with the sign-in',
    access: 'signedIn',
    body: z.object({ publicKey: publicKeySchema }),
    reply: z.object({ keyId: keyIdSchema }),
  }),
};
