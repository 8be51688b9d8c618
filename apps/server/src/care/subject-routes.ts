import { problems } from '@smart-community/core/api/problem';
import { guardianProblems } from '@smart-community/core/care/guardians';
import {
  subjectApi,
  subjectProblems,
  type CareSubject,
  type Relative,
} from '@smart-community/core/care/subjects';
import { DAY } from '@smart-community/core/time';
import { addressOf } from '../people/members';
import type { Caller } from '../platform/caller';
import { isUniqueViolation, refuseOn, takeTurn, type Db } from '../platform/database/store';
import type { RateLimit } from '../platform/rate-limits';
import type { Server } from '../platform/server';
import { idOfNew } from '../retries';
import { presentConsent, relativesOf, spokenForBy } from './circle';
import {
  acceptSubject,
  announceSubject,
  assignDevices,
  endSubject,
  watchSubject,
  type SubjectRow,
} from './subjects';

/** Each change sends messages to a whole household. */
const CHANGES_PER_PERSON: RateLimit = { max: 50, per: DAY };

async function listRelatives(db: Db, caller: Caller, now: number): Promise<Relative[]> {
  const members = await relativesOf(db, caller);
  if (members.length === 0) return [];
  const spokenFor = await spokenForBy(db, caller);
  const devices = await db
    .selectFrom('sensors')
    .innerJoin('gateways', 'gateways.id', 'sensors.gatewayId')
    .leftJoin('careDevices', 'careDevices.sensorId', 'sensors.id')
    .select([
      'sensors.id',
      'sensors.name',
      'kind',
      'unitId',
      'trouble',
      'simulated',
      'onlineUntil',
      'subjectId',
    ])
    .where(
      'unitId',
      'in',
      members.map(({ unitId }) => unitId),
    )
    .orderBy('sensors.createdAt')
    .execute();
  return members.map(member => ({
    ...{ id: member.id, userId: member.userId, name: member.name, unitId: member.unitId! },
    unit: addressOf(member)!,
    mayConsent: spokenFor.includes(member.userId),
    devices: devices
      .filter(({ unitId }) => unitId === member.unitId)
      .map(({ id, name, kind, subjectId, simulated, onlineUntil, trouble }) => ({
        ...{ id, name, kind, subjectId },
        simulated: simulated === 1,
        connected: onlineUntil > now && trouble === null,
      })),
  }));
}

/** Every subject that the caller may see, as stored and as shown. Households and wards are few, so it is one page. */
async function listSubjects(db: Db, caller: Caller, now: number): Promise<[SubjectRow, CareSubject][]> {
  const relatives = await listRelatives(db, caller, now);
  if (relatives.length === 0) return [];
  const subjects = await db
    .selectFrom('careSubjects')
    .leftJoin('users', 'users.id', 'careSubjects.consentBy')
    .selectAll('careSubjects')
    .select('users.name as consentByName')
    .where(
      'membershipId',
      'in',
      relatives.map(({ id }) => id),
    )
    .orderBy('careSubjects.createdAt')
    .execute();
  return subjects.map(subject => {
    const { id, userId, unitId, noMotionHours, silenceHours } = subject;
    const { name, unit, devices, mayConsent } = relatives.find(
      relative => relative.id === subject.membershipId,
    )!;
    const deviceIds = devices.filter(({ subjectId }) => subjectId === id).map(device => device.id);
    const settings = { deviceIds, noMotionHours, silenceHours };
    return [subject, { id, userId, unitId, unit, name, ...settings, ...presentConsent(subject, mayConsent) }];
  });
}

async function getSubject(
  db: Db,
  caller: Caller,
  now: number,
  id: string,
): Promise<[SubjectRow, CareSubject]> {
  const found = (await listSubjects(db, caller, now)).find(([subject]) => subject.id === id);
  if (!found) throw problems.notFound();
  return found;
}

export function addSubjectRoutes(server: Server): void {
  const { router, store, clock, limiter } = server;

  router.add(subjectApi.relatives, async ({ caller }) => ({
    items: await listRelatives(store.read, caller, clock.now()),
    next: null,
  }));

  router.add(subjectApi.list, async ({ caller }) => ({
    items: (await listSubjects(store.read, caller, clock.now())).map(([, shown]) => shown),
    next: null,
  }));

  router.add(subjectApi.create, ({ caller, body: { membershipId, requestId, deviceIds, ...hours } }) => {
    const id = idOfNew('care subject', caller, requestId);
    limiter.spend(CHANGES_PER_PERSON, caller.userId);
    return store.write(async tx => {
      // So that a move-out at the same moment either sees this enrolment or prevents it.
      await takeTurn(tx, 'memberships', membershipId);
      const first = (await listSubjects(tx, caller, tx.now)).find(([subject]) => subject.id === id);
      if (first) return first[1];
      const member = (await relativesOf(tx, caller)).find(relative => relative.id === membershipId);
      if (!member) throw problems.notFound();
      const { communityId, userId } = member;
      const home = { unitId: member.unitId!, occupancyId: member.occupancyId! };
      const subject = await tx
        .insertInto('careSubjects')
        .values({ ...hours, ...home, id, communityId, membershipId, userId, createdAt: tx.now })
        .returningAll()
        .executeTakeFirstOrThrow()
        .catch(refuseOn(isUniqueViolation, subjectProblems.exists));
      await assignDevices(tx, subject, deviceIds);
      if ((await spokenForBy(tx, caller)).includes(userId))
        await acceptSubject(server, tx, id, caller.userId);
      else await announceSubject(server, tx, subject, 'asked', caller.userId);
      return (await getSubject(tx, caller, tx.now, id))[1];
    });
  });

  router.add(subjectApi.accept, ({ caller, params: { id } }) =>
    store.write(async tx => {
      const [, { mayConsent }] = await getSubject(tx, caller, tx.now, id);
      if (!mayConsent) throw guardianProblems.notTheirsToGive();
      await acceptSubject(server, tx, id, caller.userId);
      return (await getSubject(tx, caller, tx.now, id))[1];
    }),
  );

  router.add(subjectApi.update, ({ caller, params: { id }, body: { deviceIds, ...hours } }) => {
    limiter.spend(CHANGES_PER_PERSON, caller.userId);
    return store.write(async tx => {
      await getSubject(tx, caller, tx.now, id);
      const subject = await tx
        .updateTable('careSubjects')
        .set(hours)
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirstOrThrow(problems.notFound);
      await assignDevices(tx, subject, deviceIds);
      await watchSubject(tx, subject);
      await announceSubject(server, tx, subject, 'changed', caller.userId);
      return (await getSubject(tx, caller, tx.now, id))[1];
    });
  });

  router.add(subjectApi.end, ({ caller, params: { id } }) =>
    store.write(async tx => {
      const [subject] = await getSubject(tx, caller, tx.now, id);
      await endSubject(server, tx, subject, caller.userId);
      return {};
    }),
  );
}
