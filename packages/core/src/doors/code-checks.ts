import { z } from 'zod';
import { instant, phraseSchema } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { route } from '../api/route';
import { DAY } from '../time';
import { isMyCodeCurrent, type MyCode } from './my-code';
import { keyIdSchema, publicKeySchema } from './phone-keys';

/** How long a staff phone may go on using its copy of the keys. */
export const KEY_LIST_LIFETIME = DAY;

export const verdicts = ['may_enter', 'expired', 'unknown', 'invalid'] as const;
export type Verdict = (typeof verdicts)[number];

/** It names nobody, since it rests on staff phones. */
export const listedKeySchema = z.object({
  keyId: keyIdSchema,
  publicKey: publicKeySchema,
  /** When the holder's last membership ends, if that is set. */
  until: instant.nullable(),
});
export type ListedKey = z.output<typeof listedKeySchema>;

const checkSchema = z.object({
  verdict: z.enum(verdicts),
  /** Only for someone who may enter. */
  person: z.object({ name: z.string(), places: z.array(phraseSchema) }).nullable(),
});
export type CodeCheck = z.output<typeof checkSchema>;

export const codeCheckApi = {
  check: route({
    method: 'POST',
    path: '/code-checks',
    summary: 'Check someone’s My Code. It opens nothing',
    access: 'doors.assist',
    unaudited: true,
    body: z.object({ code: z.string().max(1000) }),
    reply: checkSchema,
  }),
  keys: route({
    method: 'GET',
    path: '/code-checks/keys',
    summary: 'The public keys of those who may enter, for checking codes offline',
    access: 'doors.assist',
    query: pageQuery,
    reply: pageOf(listedKeySchema),
  }),
};

/** The server and an offline staff phone judge alike. `key` is the list's entry for the code, if any. */
export function judgeCode(
  code: MyCode,
  key: ListedKey | undefined,
  now: number,
  isSignedBy: (publicKey: string, code: MyCode) => boolean,
): Verdict {
  if (!key || (key.until !== null && Date.parse(key.until) <= now)) return 'unknown';
  if (!isSignedBy(key.publicKey, code)) return 'invalid';
  return isMyCodeCurrent(code, now) ? 'may_enter' : 'expired';
}
