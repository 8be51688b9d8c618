import { base32nopad } from '@scure/base';
import { KEY_ID_BYTES, phoneKeyApi } from '@smart-community/core/doors/phone-keys';
import { HOUR } from '@smart-community/core/time';
import { randomBytes } from 'node:crypto';
import type { RateLimit } from '../platform/rate-limits';
import type { Server } from '../platform/server';

/** Each new key is sent to every gateway of the person's communities. */
const NEW_KEYS_PER_PERSON: RateLimit = { max: 30, per: HOUR };

declare module '../platform/hooks' {
  interface HookPayloads {
    /** Runs after one of the person's keys was added, replaced or deleted. */
    phoneKeyChanged: { userId: string };
  }
}

export function addPhoneKeys({ router, store, hooks, limiter }: Server): void {
  router.add(phoneKeyApi.register, async ({ caller: { userId, sessionId }, body: { publicKey } }) => {
    const known = await store.read
      .selectFrom('phoneKeys')
      .select('keyId')
      .where(where => where.and({ sessionId, publicKey }))
      .executeTakeFirst();
    if (known) return known;

    limiter.spend(NEW_KEYS_PER_PERSON, userId);
    return store.write(async tx => {
      const key = { keyId: base32nopad.encode(randomBytes(KEY_ID_BYTES)), publicKey, createdAt: tx.now };
      await tx
        .insertInto('phoneKeys')
        .values({ ...key, sessionId, userId })
        .onConflict(conflict =>
          conflict.column('sessionId').doUpdateSet(key).where('phoneKeys.publicKey', '!=', publicKey),
        )
        .execute();
      await hooks.run('phoneKeyChanged', tx, { userId });
      return tx
        .selectFrom('phoneKeys')
        .select('keyId')
        .where('sessionId', '=', sessionId)
        .executeTakeFirstOrThrow();
    });
  });

  hooks.on('sessionEnding', async (tx, { id, userId }) => {
    const ended = await tx.deleteFrom('phoneKeys').where('sessionId', '=', id).returning('keyId').execute();
    if (ended.length > 0) await hooks.run('phoneKeyChanged', tx, { userId });
  });
}
