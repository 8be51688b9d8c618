import { courseApi, type Course, type LessonInput } from '@smart-community/core/classroom/api';
import { phrase, type Phrase } from '@smart-community/core/phrase';
import { v7 as newId } from 'uuid';
import { audit } from '../audit/record';
import type { Caller } from '../platform/caller';
import type { Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import { idOfNew, insertOnce } from '../retries';
import { getCourse, holdCourse } from './queries';

async function replaceLessons(
  tx: Tx,
  course: Pick<Course, 'id' | 'communityId' | 'lessons'>,
  lessons: LessonInput[],
): Promise<void> {
  const dropped = new Set(course.lessons.map(({ id }) => id));
  for (const [position, { id, ...details }] of lessons.entries()) {
    const values = { ...details, position };
    if (id && dropped.delete(id)) await tx.updateTable('lessons').set(values).where('id', '=', id).execute();
    else
      await tx
        .insertInto('lessons')
        .values({
          ...values,
          id: newId(),
          courseId: course.id,
          communityId: course.communityId,
          createdAt: tx.now,
        })
        .execute();
  }
  if (dropped.size > 0)
    await tx
      .deleteFrom('lessons')
      .where('id', 'in', [...dropped])
      .execute();
}

export function addEditingRoutes({ router, store, live }: Server): void {
  async function announce(tx: Tx, caller: Caller, verb: Phrase, title: string): Promise<void> {
    await audit(tx, caller, phrase(`${verb.en} the course “${title}”`, `${verb.zh}课程“${title}”`));
    live.stale(tx, rooms.community(caller.communityId), courseApi.list, courseApi.get);
  }

  router.add(courseApi.create, ({ caller, body: { title, lessons, requestId } }) =>
    store.write(async tx => {
      const { communityId } = caller;
      const id = idOfNew('course', caller, requestId);
      const isNew = await insertOnce(tx, caller, 'courses', { id, title });
      if (isNew) {
        await replaceLessons(tx, { id, communityId, lessons: [] }, lessons);
        await announce(tx, caller, phrase('Published', '发布了'), title);
      }
      return getCourse(tx, caller, id);
    }),
  );

  router.add(courseApi.update, ({ caller, params: { id }, body: { title, lessons } }) =>
    store.write(async tx => {
      await replaceLessons(tx, await holdCourse(tx, caller, id), lessons);
      await tx.updateTable('courses').set({ title }).where('id', '=', id).execute();
      await announce(tx, caller, phrase('Changed', '修改了'), title);
      return getCourse(tx, caller, id);
    }),
  );

  router.add(courseApi.remove, ({ caller, params: { id } }) =>
    store.write(async tx => {
      const { title } = await holdCourse(tx, caller, id);
      await tx.deleteFrom('courses').where('id', '=', id).execute();
      await announce(tx, caller, phrase('Deleted', '删除了'), title);
      return {};
    }),
  );
}
