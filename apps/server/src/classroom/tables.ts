import type { ColumnDefinitionBuilder } from 'kysely';
import {
  addIndex,
  communityTable,
  refersTo,
  required,
  type AnyDb,
  type CommunityRow,
} from '../platform/database/migrations';

type OfLesson = CommunityRow & { lessonId: string; userId: string };

declare module '../platform/database/store' {
  interface Tables {
    courses: CommunityRow & { title: string };
    lessons: CommunityRow & {
      courseId: string;
      position: number;
      title: string;
      minutes: number;
      videoUrl: string;
    };
    /** A lesson that someone has finished. */
    lessonMarks: OfLesson;
    /** A way into the player. Its id is the fingerprint of its key. */
    lessonLinks: OfLesson;
  }
}

export async function createClassroomTables(db: AnyDb): Promise<void> {
  const partOf = (table: string) => (column: ColumnDefinitionBuilder) =>
    refersTo(table)(column).onDelete('cascade');
  await communityTable(db, 'courses').addColumn('title', 'text', required).execute();
  await addIndex(db, 'courses', ['communityId', 'createdAt', 'id']);
  await communityTable(db, 'lessons')
    .addColumn('courseId', 'text', partOf('courses'))
    .addColumn('position', 'integer', required)
    .addColumn('title', 'text', required)
    .addColumn('minutes', 'integer', required)
    .addColumn('videoUrl', 'text', required)
    .execute();
  await addIndex(db, 'lessons', ['courseId', 'position']);
  for (const table of ['lessonMarks', 'lessonLinks']) {
    await communityTable(db, table)
      .addColumn('lessonId', 'text', partOf('lessons'))
      .addColumn('userId', 'text', refersTo('users'))
      .execute();
    await addIndex(db, table, ['userId']);
  }
  await addIndex(db, 'lessonMarks', ['lessonId', 'userId'], 'unique');
}
