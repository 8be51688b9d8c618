import { subjectApi } from '@smart-community/core/care/subjects';
import { phrase } from '@smart-community/core/phrase';
import { MINUTE } from '@smart-community/core/time';
import { getUser } from '../accounts/users';
import { notifyHousehold } from '../inbox/notify';
import { currentOccupancy } from '../people/lifecycle';
import type { Db, Tx } from '../platform/database/store';
import type { HookPayloads } from '../platform/hooks';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import { carersOf } from './circle';
import { raiseAlert } from './raise';
import { announceSubject, watchSubject, type SubjectRow } from './subjects';
import { watchIdOf } from './watches';

/** Presses this close to an alert that is still open are the same call. */
const SAME_CALL = MINUTE;

function subjectWith(db: Db, sensorId: string): Promise<SubjectRow | undefined> {
  return db
    .selectFrom('careDevices')
    .innerJoin('careSubjects', 'careSubjects.id', 'careDevices.subjectId')
    .selectAll('careSubjects')
    .where('sensorId', '=', sensorId)
    .executeTakeFirst();
}

/** A press is a call for help whether or not anyone is enrolled. The alert then bears the button's name. */
async function answerPress(
  server: Server,
  tx: Tx,
  { sensor, at, reportId }: HookPayloads['buttonPressed'],
): Promise<void> {
  const { communityId, unitId } = sensor;
  const assigned = await subjectWith(tx, sensor.id);
  const subject = assigned?.consentAt ? assigned : undefined;
  const subjectId = subject?.id ?? sensor.id;
  const sameCall = await tx
    .selectFrom('careAlerts')
    .select('id')
    .where(where => where.and({ subjectId, type: 'sos' }))
    .where(where => where.between('at', at - SAME_CALL, at + SAME_CALL))
    .where('ackAt', 'is', null)
    .executeTakeFirst();
  if (sameCall) return;
  const personId = subject?.userId ?? null;
  const name = personId ? (await getUser(tx, personId)).name : sensor.name;
  const occupancyId = await currentOccupancy(tx, unitId!);
  const about = { communityId, subjectId, personId, name, unitId, occupancyId };
  await raiseAlert(
    server,
    tx,
    { ...about, id: reportId, type: 'sos', hours: null, gatewayOffline: 0, at },
    await carersOf(tx, { communityId, occupancyId, userId: personId }),
  );
}

/** Only the last movement is kept, and only for someone who has agreed. */
async function noteMotion(tx: Tx, { sensor, at }: HookPayloads['motionSensed']): Promise<void> {
  const subject = await subjectWith(tx, sensor.id);
  if (!subject) return;
  await tx
    .updateTable('careWatches')
    .set({ since: at })
    .where('id', '=', watchIdOf(subject.id, 'no_motion'))
    .where('since', '<', at)
    .execute();
}

/** A household must know what is fitted in its home, and its carers when a device that they rely on has gone. */
async function followRegistry(
  server: Server,
  tx: Tx,
  { communityId, before, after }: HookPayloads['sensorChanged'],
): Promise<void> {
  if (before?.unitId === after?.unitId) return;
  const subject = before && (await subjectWith(tx, before.id));
  if (subject) {
    await tx.deleteFrom('careDevices').where('sensorId', '=', before.id).execute();
    await watchSubject(tx, subject);
    await announceSubject(server, tx, subject, 'changed', null);
  }
  for (const sensor of [before, after]) {
    if (!sensor?.unitId) continue;
    const { unitId, name } = sensor;
    await notifyHousehold(server, tx, {
      ...{ communityId, unitId },
      topic: 'care',
      title: phrase('Your home’s care devices changed', '您家的关怀设备已变更'),
      body:
        sensor === after
          ? phrase(`The office added ${name}.`, `物业添加了“${name}”。`)
          : phrase(`The office removed ${name}.`, `物业移除了“${name}”。`),
      link: { screen: 'SmartCare' },
    });
    const occupancyId = await currentOccupancy(tx, unitId);
    if (occupancyId) server.live.stale(tx, rooms.household(occupancyId), subjectApi.relatives);
  }
}

export function listenToDevices(server: Server): void {
  server.hooks.on('buttonPressed', (tx, press) => answerPress(server, tx, press));
  server.hooks.on('motionSensed', noteMotion);
  server.hooks.on('sensorChanged', (tx, change) => followRegistry(server, tx, change));
}
