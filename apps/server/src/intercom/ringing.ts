import { callApi } from '@smart-community/core/intercom/calls';
import { RING_TIMEOUT } from '@smart-community/core/intercom/status';
import { phrase } from '@smart-community/core/phrase';
import { DAY, HOUR, SECOND } from '@smart-community/core/time';
import type { ExpressionOrFactory, Insertable, SqlBool } from 'kysely';
import { randomUUID } from 'node:crypto';
import { notify } from '../inbox/notify';
import { householdOf } from '../people/lifecycle';
import type { Tables, Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import { callerLabel, LIVE, selectCalls, type CallRow, type NamedCall } from './queries';

const KEPT_FOR = 90 * DAY;

type Ends = 'id' | 'communityId' | 'kind' | 'lineId' | 'unitId' | 'doorId' | 'stationId';
type NewCall = Pick<Insertable<Tables['intercomCalls']>, Ends | 'callerId' | 'callerSession' | 'stewardId'>;
type Filter = ExpressionOrFactory<Tables, 'intercomCalls', SqlBool>;

function roomRung({ kind, communityId, lineId, stewardId }: CallRow): string {
  if (kind === 'home') return rooms.household(lineId);
  return stewardId ? rooms.user(communityId, stewardId) : rooms.staff(communityId, 'doors.assist');
}

function roomsOf(call: CallRow): string[] {
  return [roomRung(call), ...(call.callerId ? [rooms.user(call.communityId, call.callerId)] : [])];
}

function readCall(tx: Tx, id: string): Promise<NamedCall> {
  return selectCalls(tx).where('intercomCalls.id', '=', id).executeTakeFirstOrThrow();
}

/** After an answer too, since the call is then over for every other phone. */
export function announceEnd({ live, cluster }: Server, tx: Tx, call: CallRow): void {
  const { communityId, id, roomId } = call;
  live.emit(tx, call.status === 'answered' ? roomRung(call) : roomsOf(call), 'call:end', { communityId, id });
  live.stale(tx, roomsOf(call), callApi.current, callApi.history);
  tx.afterCommit(() => cluster.publish('streamChanged', { id: roomId }));
}

export async function ring({ live }: Server, tx: Tx, ends: NewCall): Promise<NamedCall> {
  const start = { createdAt: tx.now, endsAt: tx.now + RING_TIMEOUT };
  await tx
    .insertInto('intercomCalls')
    .values({ ...ends, ...start, roomId: randomUUID(), status: 'ringing', doorOpened: 0 })
    .execute();
  const call = await readCall(tx, ends.id);
  const { communityId, id, roomId } = call;
  live.emit(tx, roomRung(call), 'call:ring', { communityId, id, roomId, from: callerLabel(call) });
  live.stale(tx, roomsOf(call), callApi.current, callApi.history);
  return call;
}

async function tellOfMissed(
  server: Server,
  tx: Tx,
  { id, communityId, lineId, stewardId }: CallRow,
): Promise<void> {
  const userIds = stewardId ? [stewardId] : (await householdOf(tx, lineId)).map(({ userId }) => userId);
  const from = callerLabel(await readCall(tx, id));
  await notify(server, tx, {
    communityId,
    userIds,
    topic: 'visitors',
    title: phrase('Missed video call', '未接视频呼叫'),
    body: phrase(`From ${from.en}`, `来自${from.zh}`),
    link: { screen: 'Intercom' },
  });
}

/** Ends the live calls that match. One still ringing counts as missed, unless it was declined. */
export async function endCalls(server: Server, tx: Tx, which: Filter, isDeclined = false): Promise<void> {
  const calls = await tx
    .updateTable('intercomCalls')
    .set(row => ({
      status: isDeclined
        ? 'ended'
        : row
            .case()
            .when('status', '=', 'ringing')
            .then('missed' as const)
            .else('ended' as const)
            .end(),
      endsAt: row.case().when('endsAt', '<', tx.now).then(row.ref('endsAt')).else(tx.now).end(),
    }))
    .where('status', 'in', LIVE)
    .where(which)
    .returningAll()
    .execute();
  for (const call of calls) {
    announceEnd(server, tx, call);
    if (call.status === 'missed' && !call.doorOpened) await tellOfMissed(server, tx, call);
  }
}

export function endCallsInTime(server: Server): void {
  const { sweeps, store, hooks } = server;

  sweeps.add('lapsed calls', SECOND, async now => {
    const lapsed = store.read.selectFrom('intercomCalls').select('id').where('status', 'in', LIVE);
    if (await lapsed.where('endsAt', '<=', now).limit(1).executeTakeFirst())
      await store.write(tx => endCalls(server, tx, call => call('endsAt', '<=', now)));
  });

  sweeps.add('old calls', HOUR, now =>
    store.write(tx =>
      tx
        .deleteFrom('intercomCalls')
        .where('status', 'in', ['missed', 'ended'])
        .where('endsAt', '<', now - KEPT_FOR)
        .execute(),
    ),
  );

  hooks.on('membershipEnded', (tx, { id, communityId, userId }) =>
    endCalls(
      server,
      tx,
      call =>
        call.or({ lineId: id, callerId: userId, answeredBy: userId }).and('communityId', '=', communityId),
      true,
    ),
  );
  hooks.on('occupancyEnded', (tx, { id }) => endCalls(server, tx, call => call('lineId', '=', id), true));
}
