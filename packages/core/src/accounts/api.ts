import { z } from 'zod';
import { done, id, instant, requestId, text } from '../api/fields';
import { route } from '../api/route';
import { communitySchema } from '../communities/api';
import { membershipSchema, personName } from '../people/memberships';

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.output<typeof tokensSchema>;

export const userSchema = z.object({
  id,
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  avatarUrl: z.string().nullable(),
  createdAt: instant,
});
export type User = z.output<typeof userSchema>;

const accountSchema = z.object({
  user: userSchema,
  communities: z.array(communitySchema),
  /** Pending, active and rejected ones. */
  memberships: z.array(membershipSchema),
});
export type Account = z.output<typeof accountSchema>;

/** Shows an address as people write it: 138 0013 8000 rather than +8613800138000. */
export function displayAddress(address: string): string {
  return address.replace(/^\+86(\d{3})(\d{4})(\d{4})$/, '$1 $2 $3');
}

export const accountApi = {
  me: route({
    method: 'GET',
    path: '/me',
    summary: 'The caller, with their memberships and communities',
    access: 'signedIn',
    reply: accountSchema,
  }),
  rename: route({
    method: 'PUT',
    path: '/me',
    summary: 'Change one’s name',
    access: 'signedIn',
    body: z.object({ name: personName }),
    reply: userSchema,
  }),
  refresh: route({
    method: 'POST',
    path: '/auth/refresh',
    summary:
      'Exchange a refresh token for a new pair. A repeat is answered for a minute, or longer under the same requestId',
    access: 'public',
    body: z.object({ refreshToken: text(200), requestId }),
    reply: tokensSchema,
  }),
  signOut: route({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End the sign-in that a refresh token belongs to',
    access: 'public',
    body: z.object({ refreshToken: text(200) }),
    reply: done,
  }),
};
