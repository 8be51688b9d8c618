import { outcomes } from '@smart-community/core/doors/outcomes';
import type { AttemptReport, LocalEntry } from '@smart-community/core/gateways/protocol';
import type { GatewayLink } from '../gateways/hub';
import { flag, type Tx } from '../platform/database/store';
import type { Hooks } from '../platform/hooks';
import type { SettledEvent } from './attempts';

declare module '../platform/hooks' {
  interface HookPayloads {
    /** A pass opened a door. Runs once for each event. */
    passUsed: { passId: string; doorId: string; at: number };
  }
}

/**
 * Stores what a gateway decided by itself, at its real time. A second upload changes nothing, and an
 * opening by Bluetooth corrects the same tap's failure by network. Answers the row if it changed.
 */
export async function storeLocalEntry(
  hooks: Hooks,
  tx: Tx,
  { gatewayId, communityId }: GatewayLink,
  { attemptId: id, doorId, reason }: AttemptReport,
  entry: LocalEntry,
): Promise<SettledEvent | undefined> {
  // The entries of a door that was retired or moved during an outage still count.
  const door = await tx
    .selectFrom('doors')
    .select('id')
    .where(where =>
      where
        .and({ id: doorId, communityId })
        .and(
          where('gatewayId', '=', gatewayId)
            .or('gatewayId', 'is', null)
            .or('formerGatewayId', '=', gatewayId),
        ),
    )
    .executeTakeFirst();
  if (!door) return undefined;
  const member =
    entry.userId &&
    (await tx
      .selectFrom('memberships')
      .select('userId')
      .where('userId', '=', entry.userId)
      .where('communityId', '=', communityId)
      .executeTakeFirst());
  const pass =
    entry.passId &&
    (await tx
      .selectFrom('passes')
      .select('id')
      .where('id', '=', entry.passId)
      .where('communityId', '=', communityId)
      .executeTakeFirst());
  const who = { userId: member ? member.userId : null, passId: pass ? pass.id : null };
  const outcome = { reason, result: outcomes[reason].result, method: entry.method, pendingUntil: 0 };
  const event = await tx
    .insertInto('accessEvents')
    .values({
      id,
      communityId,
      doorId,
      ...who,
      ...outcome,
      staffMaySee: flag(entry.staffMaySee),
      at: Math.min(entry.at, tx.now),
    })
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet(outcome)
        .where('accessEvents.doorId', '=', doorId)
        .where('accessEvents.result', 'in', reason === 'opened' ? ['fail', 'denied'] : ['fail']),
    )
    .returning(['id', 'communityId', 'reason', 'staffMaySee', 'passId', 'at'])
    .executeTakeFirst();
  if (event?.passId && outcome.result === 'ok')
    await hooks.run('passUsed', tx, { passId: event.passId, doorId, at: event.at });
  return event;
}
