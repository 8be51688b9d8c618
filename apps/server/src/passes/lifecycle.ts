import { phrase } from '@smart-community/core/phrase';
import { MINUTE } from '@smart-community/core/time';
import { notify } from '../inbox/notify';
import type { Tx } from '../platform/database/store';
import type { Server } from '../platform/server';
import { announcePass, type PassRow } from './queries';

/** An arrival that a gateway reports after an outage is no longer news. */
const NEWS_LIFETIME = MINUTE;

/** Revokes the matching passes that have not yet expired. */
export async function revokePasses(
  server: Server,
  tx: Tx,
  match: { id: string } | { hostId: string; unitId: string },
): Promise<void> {
  const revoked = await tx
    .updateTable('passes')
    .set({ revokedAt: tx.now })
    .where(where => where.and(match))
    .where('revokedAt', 'is', null)
    .where('validTo', '>', tx.now)
    .returningAll()
    .execute();
  for (const pass of revoked) await announcePass(server, tx, pass);
}

/** Gateways report in any order, so the earliest use wins. Answers the pass if nobody had used it before. */
async function noteUse(server: Server, tx: Tx, passId: string, at: number): Promise<PassRow | undefined> {
  const update = tx.updateTable('passes').set({ firstUsedAt: at }).where('id', '=', passId).returningAll();
  const first = await update.where('firstUsedAt', 'is', null).executeTakeFirst();
  const changed = first ?? (await update.where('firstUsedAt', '>', at).executeTakeFirst());
  if (changed) await announcePass(server, tx, changed);
  return first;
}

async function tellHost(server: Server, tx: Tx, pass: PassRow, doorId: string): Promise<void> {
  const { name } = await tx
    .selectFrom('doors')
    .select('name')
    .where('id', '=', doorId)
    .executeTakeFirstOrThrow();
  await notify(server, tx, {
    communityId: pass.communityId,
    userIds: [pass.hostId],
    topic: 'visitors',
    title: phrase(`${pass.visitorName} has arrived`, `${pass.visitorName}已到达`),
    body: phrase(`Your visitor came in at ${name}.`, `您的访客已从“${name}”进入。`),
    link: { screen: 'Pass', params: { id: pass.id } },
  });
}

export function followHostsAndVisitors(server: Server): void {
  server.hooks.on('membershipChanged', async (tx, { userId, unitId, occupancyId, status, livesHere }) => {
    // An application has no occupancy, and so no passes.
    if (unitId && occupancyId && (status !== 'active' || !livesHere))
      await revokePasses(server, tx, { hostId: userId, unitId });
  });

  server.hooks.on('passUsed', async (tx, { passId, doorId, at }) => {
    const arrived = await noteUse(server, tx, passId, at);
    if (arrived && tx.now - at <= NEWS_LIFETIME) await tellHost(server, tx, arrived, doorId);
  });
}
