import { problems } from '@smart-community/core/api/problem';
import type { Course } from '@smart-community/core/classroom/api';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Caller } from '../platform/caller';
import { takeTurn, type Db, type Tx } from '../platform/database/store';

/** For a query on `lessons`. */
export function isDoneBy(userId: string): RawBuilder<SqlBool> {
  return sql`exists (select 1 from "lessonMarks" where "lessonId" = lessons.id and "userId" = ${userId})`;
}

export async function getCourse(db: Db, { communityId, userId }: Caller, id: string): Promise<Course> {
  const course = await db
    .selectFrom('courses')
    .select(['id', 'communityId', 'title'])
    .where('id', '=', id)
    .where('communityId', '=', communityId)
    .executeTakeFirstOrThrow(problems.notFound);
  const lessons = await db
    .selectFrom('lessons')
    .select(['id', 'title', 'videoUrl', 'minutes', isDoneBy(userId).as('isDone')])
    .where('courseId', '=', id)
    .orderBy('position')
    .execute();
  return {
    ...course,
    lessons: lessons.map(({ isDone, ...lesson }) => lesson),
    doneLessons: lessons.flatMap(({ isDone }, position) => (isDone ? [position] : [])),
  };
}

/** The course, which no other write can change until `tx` ends. */
export async function holdCourse(tx: Tx, caller: Caller, id: string): Promise<Course> {
  await takeTurn(tx, 'courses', id);
  return getCourse(tx, caller, id);
}

export async function holdLesson(
  tx: Tx,
  caller: Caller,
  { id, lessonId }: { id: string; lessonId: string },
): Promise<void> {
  const { lessons } = await holdCourse(tx, caller, id);
  if (!lessons.some(lesson => lesson.id === lessonId)) throw problems.notFound();
}
