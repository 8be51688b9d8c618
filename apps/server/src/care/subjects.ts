import { problems } from '@smart-community/core/api/problem';
import { alertApi } from '@smart-community/core/care/alerts';
import { subjectApi } from '@smart-community/core/care/subjects';
import { phrase, type Phrase } from '@smart-community/core/phrase';
import { getUser } from '../accounts/users';
import { notify } from '../inbox/notify';
import { isUniqueViolation, refuseOn, type Row, type Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import { carersOf, consentersOf } from './circle';
import { setWatch } from './watches';

export type SubjectRow = Row<'careSubjects'>;

const news = {
  asked: (name: string): Phrase =>
    phrase(`Smart Care for ${name} is waiting for your consent.`, `${name} 的智慧关怀等待您同意。`),
  accepted: (name: string): Phrase => phrase(`Smart Care is on for ${name}.`, `${name} 的智慧关怀已开启。`),
  changed: (name: string): Phrase =>
    phrase(`The devices or alert times for ${name} have changed.`, `${name} 的设备或提醒时长已变更。`),
  ended: (name: string): Phrase => phrase(`Smart Care is off for ${name}.`, `${name} 的智慧关怀已关闭。`),
};

/** Refreshes everyone's screens, and tells whoever did not do it. A request goes only to who may agree. */
export async function announceSubject(
  server: Server,
  tx: Tx,
  subject: SubjectRow,
  what: keyof typeof news,
  actorId: string | null,
): Promise<void> {
  const { communityId, userId } = subject;
  const consenters = await consentersOf(tx, communityId, userId);
  const everyone = [...consenters, ...(await carersOf(tx, subject)).map(carer => carer.userId)];
  const phones = everyone.map(id => rooms.user(communityId, id));
  server.live.stale(tx, phones, subjectApi.list, subjectApi.relatives, alertApi.list);
  await notify(server, tx, {
    communityId,
    userIds: (what === 'asked' ? consenters : everyone).filter(id => id !== actorId),
    topic: 'care',
    title: phrase('Smart Care', '智慧关怀'),
    body: news[what]((await getUser(tx, userId)).name),
    link: { screen: 'SmartCare' },
  });
}

export async function assignDevices(
  tx: Tx,
  { id: subjectId, communityId, unitId }: SubjectRow,
  deviceIds: string[],
): Promise<void> {
  await tx.deleteFrom('careDevices').where('subjectId', '=', subjectId).execute();
  if (deviceIds.length === 0) return;
  const inHome = await tx.selectFrom('sensors').select('id').where('unitId', '=', unitId).execute();
  if (!deviceIds.every(wanted => inHome.some(({ id }) => id === wanted)))
    throw problems.invalid(
      'deviceIds',
      phrase('One of these devices is not in this home', '所选设备不在该房屋内'),
    );
  const taken = (): Error =>
    problems.invalid(
      'deviceIds',
      phrase('One of these devices is someone else’s', '所选设备已分配给其他家人'),
    );
  await tx
    .insertInto('careDevices')
    .values([...new Set(deviceIds)].map(sensorId => ({ sensorId, subjectId, communityId })))
    .execute()
    .catch(refuseOn(isUniqueViolation, taken));
}

/** Makes the watches match the subject's settings and devices. Nothing is timed before consent. */
export async function watchSubject(tx: Tx, subject: SubjectRow): Promise<void> {
  if (subject.consentAt === null) return;
  const watched = {
    communityId: subject.communityId,
    linkId: null,
    subjectId: subject.id,
    personId: subject.userId,
  };
  const motionSensor = await tx
    .selectFrom('careDevices')
    .innerJoin('sensors', 'sensors.id', 'careDevices.sensorId')
    .select('sensorId')
    .where(where => where.and({ subjectId: subject.id, kind: 'motion' }))
    .executeTakeFirst();
  await setWatch(tx, { ...watched, type: 'no_motion' }, motionSensor ? subject.noMotionHours : null);
  await setWatch(tx, { ...watched, type: 'no_access' }, subject.silenceHours);
}

export async function acceptSubject(server: Server, tx: Tx, id: string, consentBy: string): Promise<void> {
  const subject = await tx
    .updateTable('careSubjects')
    .set({ consentBy, consentAt: tx.now })
    .where('id', '=', id)
    .where('consentAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (!subject) return;
  await watchSubject(tx, subject);
  await announceSubject(server, tx, subject, 'accepted', consentBy);
}

/** Its alerts go with it, except an sos that nobody has yet answered. */
export async function endSubject(
  server: Server,
  tx: Tx,
  subject: SubjectRow,
  actorId: string | null,
): Promise<void> {
  await tx.deleteFrom('careSubjects').where('id', '=', subject.id).execute();
  await tx
    .deleteFrom('careAlerts')
    .where('subjectId', '=', subject.id)
    .where(where => where('type', '!=', 'sos').or('ackAt', 'is not', null))
    .execute();
  await announceSubject(server, tx, subject, 'ended', actorId);
}
