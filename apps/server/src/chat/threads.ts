import { problems } from '@smart-community/core/api/problem';
import { chatProblems, type Thread } from '@smart-community/core/chat/api';
import type { UnitAddress } from '@smart-community/core/people/units';
import { toIso } from '@smart-community/core/time';
import { sql, type SelectQueryBuilder } from 'kysely';
import { v7 as newId } from 'uuid';
import type { Caller } from '../platform/caller';
import type { Db, Row, Tables, Tx } from '../platform/database/store';

const PREVIEW_LENGTH = 60;

type Subject = Pick<Row<'chatThreads'>, 'kind' | 'subjectId' | 'unitId' | 'answererId'>;
export type SeatRow = Row<'chatSeats'> &
  Pick<Row<'chatThreads'>, 'subjectId' | 'unitId' | 'askerId' | 'answererId' | 'lastPosition'> &
  UnitAddress & { otherName: string; lastText: string | null };
type SeatQuery = SelectQueryBuilder<Tables & { seat: Tables['chatSeats'] }, 'seat', SeatRow>;

/** Seats, with their thread, home and the other person's name. */
export function selectSeats(db: Db): SeatQuery {
  return db
    .selectFrom('chatSeats as seat')
    .innerJoin('chatThreads as thread', 'thread.id', 'seat.threadId')
    .innerJoin('users', 'users.id', 'seat.otherId')
    .innerJoin('units', 'units.id', 'thread.unitId')
    .leftJoin('chatMessages as last', join =>
      join.onRef('last.threadId', '=', 'thread.id').onRef('last.position', '=', 'thread.lastPosition'),
    )
    .selectAll('seat')
    .select(['subjectId', 'unitId', 'askerId', 'answererId', 'lastPosition'])
    .select(['building', 'entrance', 'number', 'users.name as otherName'])
    .select(sql`substr(last.text, 1, ${sql.lit(PREVIEW_LENGTH)})`.as('lastText')) as unknown as SeatQuery;
}

/** A steward who leaves the staff loses those threads, even if they still live on the estate. */
export function seatsOf(db: Db, { userId, communityId, title }: Caller): SeatQuery {
  const own = selectSeats(db).where('seat.userId', '=', userId).where('seat.communityId', '=', communityId);
  return title
    ? own
    : own.where(where => where.or([where('seat.kind', '!=', 'steward'), where('seat.side', '=', 'asker')]));
}

export function getSeat(db: Db, caller: Caller, threadId: string): Promise<SeatRow> {
  return seatsOf(db, caller).where('seat.threadId', '=', threadId).executeTakeFirstOrThrow(problems.notFound);
}

export function presentThread(seat: SeatRow): Thread {
  const { threadId, kind, side, otherName, building, entrance, number, lastText, lastAt } = seat;
  return {
    ...{ id: threadId, kind, side, otherName, unit: { building, entrance, number } },
    unread: seat.lastPosition - seat.readPosition,
    last: lastText === null ? null : { text: lastText, at: toIso(lastAt!) },
  };
}

/** The caller's thread with this person on this subject. There is only ever one. */
export async function openThread(tx: Tx, caller: Caller, subject: Subject): Promise<Thread> {
  const { userId: askerId, communityId } = caller;
  const { kind, subjectId, answererId } = subject;
  if (askerId === answererId) throw chatProblems.withSelf();
  const shared = { communityId, createdAt: tx.now };
  const { id: threadId } = await tx
    .insertInto('chatThreads')
    .values({ ...shared, ...subject, id: newId(), askerId, lastPosition: 0 })
    .onConflict(conflict =>
      conflict.columns(['askerId', 'subjectId', 'answererId']).doUpdateSet({ subjectId }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  const seat = { ...shared, threadId, kind, readPosition: 0 };
  await tx
    .insertInto('chatSeats')
    .values([
      { ...seat, id: newId(), side: 'asker', userId: askerId, otherId: answererId },
      { ...seat, id: newId(), side: 'answerer', userId: answererId, otherId: askerId },
    ])
    .onConflict(conflict => conflict.columns(['threadId', 'userId']).doNothing())
    .execute();
  return presentThread(await getSeat(tx, caller, threadId));
}
