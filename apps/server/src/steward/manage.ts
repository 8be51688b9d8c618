import { problems } from '@smart-community/core/api/problem';
import { chatApi } from '@smart-community/core/chat/api';
import type { UnitAddress } from '@smart-community/core/people/units';
import { phrase } from '@smart-community/core/phrase';
import { stewardApi } from '@smart-community/core/steward/api';
import { assignmentApi, coverageOf, type Assignment } from '@smart-community/core/steward/assignments';
import type { Nullable, SelectQueryBuilder } from 'kysely';
import { v7 as newId } from 'uuid';
import { audit } from '../audit/record';
import { notify } from '../inbox/notify';
import { addressOf } from '../people/members';
import { fetchPage } from '../platform/database/paging';
import { takeTurn, type Db, type Row, type Tables, type Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import { phoneOf } from './assignments';

type AssignmentRow = Row<'stewardAssignments'> &
  Nullable<Omit<UnitAddress, 'building'>> & { staffName: string; unitBuilding: string | null };
type AssignmentQuery = SelectQueryBuilder<Tables, 'stewardAssignments', AssignmentRow>;

function selectAssignments(db: Db, communityId: string): AssignmentQuery {
  return db
    .selectFrom('stewardAssignments')
    .innerJoin('users', 'users.id', 'stewardAssignments.staffId')
    .leftJoin('units', 'units.id', 'stewardAssignments.unitId')
    .selectAll('stewardAssignments')
    .select(['users.name as staffName', 'units.building as unitBuilding', 'entrance', 'number'])
    .where('stewardAssignments.communityId', '=', communityId) as unknown as AssignmentQuery;
}

function presentAssignment(row: AssignmentRow): Assignment {
  const { id, staffId, staffName, unitId, building } = row;
  const unit = addressOf({ ...row, building: row.unitBuilding });
  return { id, staffId, staffName, unitId, unit, building, phone: phoneOf(row) };
}

async function getAssignment(db: Db, communityId: string, id: string): Promise<Assignment> {
  const named = selectAssignments(db, communityId).where('stewardAssignments.id', '=', id);
  return presentAssignment(await named.executeTakeFirstOrThrow(problems.notFound));
}

async function announce({ hooks, live }: Server, tx: Tx, communityId: string): Promise<void> {
  await hooks.run('stewardsChanged', tx, { communityId });
  live.stale(tx, rooms.community(communityId), stewardApi.mine, chatApi.get, assignmentApi.list);
}

export function addAssignmentRoutes(server: Server): void {
  const { router, store } = server;

  router.add(assignmentApi.list, ({ caller, query }) =>
    fetchPage(
      selectAssignments(store.read, caller.communityId),
      { by: ['stewardAssignments.id'], direction: 'desc' },
      query,
      presentAssignment,
    ),
  );

  router.add(assignmentApi.assign, ({ caller, body: { staffId, unitId, building, phone } }) =>
    store.write(async tx => {
      const { communityId } = caller;
      // The removal of staff takes the same turn.
      await takeTurn(tx, 'communities', communityId);
      await tx
        .selectFrom('units')
        .select('id')
        .where(where => where.and({ communityId, ...(unitId ? { id: unitId } : { building: building! }) }))
        .limit(1)
        .executeTakeFirstOrThrow(problems.notFound);
      const { id: membershipId } = await tx
        .selectFrom('memberships')
        .select('id')
        .where(where => where.and({ communityId, userId: staffId, role: 'staff', status: 'active' }))
        .executeTakeFirstOrThrow(() =>
          problems.invalid('staffId', phrase('Choose one of the staff', '请选择一名在职员工')),
        );
      const replaced = await tx
        .deleteFrom('stewardAssignments')
        .where(where => where.and(unitId ? { unitId } : { communityId, building }))
        .returning(['id', 'staffId'])
        .executeTakeFirst();
      const id = replaced?.id ?? newId();
      await tx
        .insertInto('stewardAssignments')
        .values({
          ...{ id, communityId, unitId, building, staffId, membershipId },
          phone: phone && JSON.stringify(phone),
          createdAt: tx.now,
        })
        .execute();

      const assignment = await getAssignment(tx, communityId, id);
      const [name, place] = [assignment.staffName, coverageOf(assignment)];
      await audit(
        tx,
        caller,
        phrase(`Made ${name} steward of ${place.en}`, `指派 ${name} 为 ${place.zh} 的管家`),
      );
      if (staffId !== replaced?.staffId && staffId !== caller.userId) {
        await notify(server, tx, {
          ...{ communityId, userIds: [staffId], topic: 'office', body: place },
          title: phrase('You have been assigned as steward', '您已被指派为管家'),
          link: { screen: 'StewardInbox' },
        });
      }
      await announce(server, tx, communityId);
      return assignment;
    }),
  );

  router.add(assignmentApi.remove, ({ caller, params }) =>
    store.write(async tx => {
      await takeTurn(tx, 'communities', caller.communityId);
      const assignment = await getAssignment(tx, caller.communityId, params.id);
      await tx.deleteFrom('stewardAssignments').where('id', '=', params.id).execute();
      const [name, place] = [assignment.staffName, coverageOf(assignment)];
      await audit(
        tx,
        caller,
        phrase(`Removed ${name} as steward of ${place.en}`, `取消了 ${name} 在 ${place.zh} 的管家指派`),
      );
      await announce(server, tx, caller.communityId);
      return {};
    }),
  );

  server.hooks.on('membershipEnded', async (tx, { id, title, communityId }) => {
    if (!title) return;
    const ended = await tx.deleteFrom('stewardAssignments').where('membershipId', '=', id).executeTakeFirst();
    if (ended.numDeletedRows) await announce(server, tx, communityId);
  });
}
