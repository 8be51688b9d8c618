import { courseApi } from '@smart-community/core/classroom/api';
import { sql, type AliasedRawBuilder, type RawBuilder } from 'kysely';
import { v7 as newId } from 'uuid';
import { fetchPage } from '../platform/database/paging';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import { getCourse, holdLesson, isDoneBy } from './queries';

function overLessons<Name extends string>(
  name: Name,
  total: RawBuilder<unknown>,
): AliasedRawBuilder<number, Name> {
  return sql<number>`(select ${total} from lessons where "courseId" = courses.id)`.as(name);
}

export function addLearningRoutes({ router, store, live }: Server): void {
  router.add(courseApi.list, ({ caller: { communityId, userId }, query }) => {
    const courses = store.read
      .selectFrom('courses')
      .selectAll()
      .select([
        overLessons('lessonCount', sql`count(*)`),
        overLessons('minutes', sql`sum(minutes)`),
        overLessons('doneCount', sql`count(*) filter (where ${isDoneBy(userId)})`),
      ])
      .where('communityId', '=', communityId);
    return fetchPage(
      courses,
      { by: ['createdAt', 'id'], direction: 'desc' },
      query,
      ({ createdAt, ...course }) => course,
    );
  });

  router.add(courseApi.get, ({ caller, params }) => getCourse(store.read, caller, params.id));

  router.add(courseApi.setProgress, ({ caller, params, body }) =>
    store.write(async tx => {
      const { communityId, userId } = caller;
      const { id: courseId, lessonId } = params;
      await holdLesson(tx, caller, params);
      if (body.done) {
        await tx
          .insertInto('lessonMarks')
          .values({ id: newId(), communityId, userId, lessonId, createdAt: tx.now })
          .onConflict(conflict => conflict.doNothing())
          .execute();
      } else {
        await tx
          .deleteFrom('lessonMarks')
          .where('lessonId', '=', lessonId)
          .where('userId', '=', userId)
          .execute();
      }
      live.stale(tx, rooms.user(communityId, userId), courseApi.list, courseApi.get);
      return { userId, courseId, doneLessons: (await getCourse(tx, caller, courseId)).doneLessons };
    }),
  );
}
