import { problems } from '@smart-community/core/api/problem';
import type { Actor } from '@smart-community/core/people/households';
import { may } from '@smart-community/core/people/permissions';
import { unitLabel, type Unit } from '@smart-community/core/people/units';
import { phrase, type Phrase } from '@smart-community/core/phrase';
import { audit } from '../audit/record';
import { notify } from '../inbox/notify';
import { presentHousemate, selectMembers, type MemberRow } from '../people/members';
import { getUnit } from '../people/units';
import type { Caller } from '../platform/caller';
import { takeTurn, type Db, type Tx } from '../platform/database/store';
import type { Server } from '../platform/server';

/** One caller's view of one home. */
export interface Visit {
  caller: Caller;
  actor: Actor;
  unit: Unit;
  /** The office sees all. A member sees their own occupancy, so owners and their tenants do not see each other. */
  members: MemberRow[];
}

export async function visit(db: Db, caller: Caller, unitId: string): Promise<Visit> {
  const unit = await getUnit(db, caller.communityId, unitId);
  const all = await selectMembers(db)
    .where(where => where.and({ unitId, status: 'active' }))
    .orderBy('isHead', 'desc')
    .orderBy('memberships.id')
    .execute();
  const own = all.find(({ id }) => caller.homes.some(({ membershipId }) => membershipId === id));
  if (own) {
    const members = all.filter(({ occupancyId }) => occupancyId === own.occupancyId);
    return { caller, unit, members, actor: presentHousemate(own) };
  }
  if (!may(caller.title, 'people.manage')) throw problems.notFound();
  return { caller, unit, members: all, actor: 'office' };
}

/** As `visit`, with the home held still until the write ends. */
export async function visitToChange(tx: Tx, caller: Caller, unitId: string): Promise<Visit> {
  await takeTurn(tx, 'units', unitId);
  return visit(tx, caller, unitId);
}

/** Tells those who lived in the home before the change, and audits it if the office made it. */
export async function recordChange(
  server: Server,
  tx: Tx,
  { caller, actor, unit, members }: Visit,
  what: Phrase,
): Promise<void> {
  const home = unitLabel(unit);
  const own = members.find(({ userId }) => userId === caller.userId);
  if (actor === 'office') await audit(tx, caller, phrase(`${home.en}: ${what.en}`, `${home.zh}：${what.zh}`));
  await notify(server, tx, {
    communityId: caller.communityId,
    userIds: members.filter(member => member.livesHere && member !== own).map(({ userId }) => userId),
    topic: 'security',
    title: phrase('Your household has changed', '您的家庭信息有变更'),
    body: phrase(
      `${own?.name ?? 'The office'} ${what.en} (${home.en}).`,
      `${own?.name ?? '物业'} ${what.zh}（${home.zh}）。`,
    ),
  });
}
