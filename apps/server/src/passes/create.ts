import { problems } from '@smart-community/core/api/problem';
import { rightsOf } from '@smart-community/core/doors/access';
import { PASS_CODE_BYTES, passCodeOf, PIN_LENGTH, pinOf } from '@smart-community/core/doors/pass-code';
import { idOfRequest } from '@smart-community/core/ids';
import {
  MAX_ACTIVE_PASSES,
  MAX_PASS_LEAD,
  passApi,
  passProblems,
  type PassInput,
} from '@smart-community/core/passes/api';
import { HOUR } from '@smart-community/core/time';
import { randomBytes, randomInt } from 'node:crypto';
import { v7 as newId } from 'uuid';
import { listedGroups } from '../doors/queries';
import type { Caller, Home } from '../platform/caller';
import { prepared, preparedWithList } from '../platform/database/prepared';
import { flag, takeTurn, type Db, type Tx } from '../platform/database/store';
import type { RateLimit } from '../platform/rate-limits';
import type { Server } from '../platform/server';
import { announcePass, doorsOf, hasStatus, presentPass, type PassDoor, type PassRow } from './queries';

/** Making and revoking in a loop would otherwise keep every gateway busy. */
const PASSES_PER_PERSON: RateLimit = { max: 60, per: HOUR };

type DoorWithGroups = PassDoor & { groups: string[] };

const doorWithGroups = preparedWithList(
  (db, { id, communityId }: { id: string; communityId: string }, groups) =>
    db
      .selectFrom('doors')
      .innerJoin('gateways', 'gateways.id', 'doors.gatewayId')
      .select(['doors.id', 'doors.name', 'onlineUntil'])
      .select(listedGroups(groups))
      .where('doors.id', '=', id)
      .where('doors.communityId', '=', communityId),
);

// Waits for a move-out under way, and makes one that starts now wait and then find the new pass.
const holdMembership = prepared((db, { membershipId }: Home) =>
  db
    .updateTable('memberships')
    .set({ livesHere: 1 })
    .where('id', '=', membershipId)
    .where('status', '=', 'active')
    .where('livesHere', '=', 1),
);

const passById = prepared((db, { id }: { id: string }) =>
  db.selectFrom('passes').selectAll().where('id', '=', id),
);

const activePasses = prepared((db, { hostId, createdAt }: PassRow) =>
  db.selectFrom('passes').select('id').where('hostId', '=', hostId).where(hasStatus('active', createdAt)),
);

const insertPass = prepared((db, pass: PassRow) => {
  const { id, communityId, hostId, unitId, occupancyId, visitorName, plate, doorIds } = pass;
  const { validFrom, validTo, code, pin, allowsReentry, createdAt } = pass;
  return db
    .insertInto('passes')
    .values({
      ...{ id, communityId, hostId, unitId, occupancyId, visitorName, plate, doorIds },
      ...{ validFrom, validTo, code, pin, allowsReentry, createdAt },
    })
    .onConflict(conflict => conflict.columns(['communityId', 'pin']).doNothing());
});

const newPin = (): string => pinOf(randomInt(10 ** PIN_LENGTH));

async function getDoor(db: Db, communityId: string, id: string, among: string[]): Promise<DoorWithGroups> {
  const [door] = (await doorWithGroups(db, { id, communityId }, among)).rows;
  if (!door) throw problems.notFound();
  return { id, name: door.name, onlineUntil: door.onlineUntil, groups: door.groups?.split('\n') ?? [] };
}

/** The home that the visit belongs to. A staff title lends a visitor nothing. */
function homeForVisit(caller: Caller, doors: DoorWithGroups[]): Home {
  const homes = caller.homes.filter(({ livesHere }) => livesHere);
  const opensAll = (some: Home[]): boolean => {
    const { groups } = rightsOf(some, false);
    return doors.every(door => groups.some(group => door.groups.includes(group)));
  };
  if (!homes[0]) throw passProblems.notLivingHere();
  if (!opensAll(homes)) throw passProblems.notYourDoor();
  return homes.find(home => opensAll([home])) ?? homes[0];
}

function newPass({ userId, communityId }: Caller, home: Home, input: PassInput, now: number): PassRow {
  const { requestId, visitorName, plate, validFrom, validTo } = input;
  if (validTo <= now) throw passProblems.alreadyOver();
  if (validFrom > now + MAX_PASS_LEAD) throw passProblems.tooFarAhead();
  return {
    id: requestId ? idOfRequest(userId, `pass ${communityId} ${requestId}`) : newId(),
    communityId,
    hostId: userId,
    unitId: home.unitId,
    occupancyId: home.occupancyId,
    visitorName,
    plate,
    doorIds: JSON.stringify(input.doorIds),
    validFrom,
    validTo,
    code: passCodeOf(randomBytes(PASS_CODE_BYTES)),
    pin: newPin(),
    allowsReentry: flag(input.allowsReentry),
    firstUsedAt: null,
    revokedAt: null,
    createdAt: now,
  };
}

/** Answers `pass`, or the one that an earlier try of the same request stored. */
async function storePass(server: Server, tx: Tx, home: Home, pass: PassRow): Promise<PassRow> {
  if (!(await holdMembership(tx, home)).numAffectedRows) throw passProblems.notLivingHere();
  await takeTurn(tx, 'users', pass.hostId);
  const [earlier] = (await passById(tx, pass)).rows;
  if (earlier) return earlier;
  if ((await activePasses(tx, pass)).rows.length >= MAX_ACTIVE_PASSES) throw passProblems.tooMany();
  while (!(await insertPass(tx, pass)).numAffectedRows) pass.pin = newPin();
  await announcePass(server, tx, pass);
  return pass;
}

export function addCreateRoute(server: Server): void {
  const { router, store, clock, limiter } = server;
  router.add(passApi.create, async ({ caller, body }) => {
    limiter.spend(PASSES_PER_PERSON, caller.userId);
    // Asked as staff, so that the list is never empty. `homeForVisit` decides.
    const { groups } = rightsOf(caller.homes, true);
    const doors = await Promise.all(
      body.doorIds.map(id => getDoor(store.read, caller.communityId, id, groups)),
    );
    const home = homeForVisit(caller, doors);
    const pass = newPass(caller, home, body, clock.now());
    const stored = await store.write(tx => storePass(server, tx, home, pass));
    return presentPass(server, stored, stored === pass ? doors : await doorsOf(store.read, [stored]));
  });
}
