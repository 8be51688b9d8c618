import {
  addIndex,
  communityTable,
  refersTo,
  required,
  type AnyDb,
  type CommunityRow,
} from '../platform/database/migrations';

declare module '../platform/database/store' {
  interface Tables {
    surveys: CommunityRow & {
      title: string;
      closesAt: number;
      /** JSON `Question[]`. */
      questions: string;
    };
    surveyAnswers: CommunityRow & {
      surveyId: string;
      userId: string;
      /** JSON `Answers`. */
      answers: string;
    };
    /** A submission again as one row per tick or text, so that results are counted in an index. */
    surveyEntries: CommunityRow & {
      answerId: string;
      surveyId: string;
      /** The question's position. */
      question: number;
      /** The option's position, and 0 for a text. */
      choice: number;
      text: string | null;
    };
  }
}

export async function createSurveyTables(db: AnyDb): Promise<void> {
  await communityTable(db, 'surveys')
    .addColumn('title', 'text', required)
    .addColumn('closesAt', 'bigint', required)
    .addColumn('questions', 'text', required)
    .execute();
  await addIndex(db, 'surveys', ['communityId', 'closesAt', 'id']);
  await communityTable(db, 'surveyAnswers')
    .addColumn('surveyId', 'text', column => refersTo('surveys')(column).onDelete('cascade'))
    .addColumn('userId', 'text', refersTo('users'))
    .addColumn('answers', 'text', required)
    .execute();
  await addIndex(db, 'surveyAnswers', ['surveyId', 'userId'], 'unique');
  await addIndex(db, 'surveyAnswers', ['userId']);
  await communityTable(db, 'surveyEntries')
    .addColumn('answerId', 'text', column => refersTo('surveyAnswers')(column).onDelete('cascade'))
    .addColumn('surveyId', 'text', required)
    .addColumn('question', 'integer', required)
    .addColumn('choice', 'integer', required)
    .addColumn('text', 'text')
    .execute();
  await addIndex(db, 'surveyEntries', ['surveyId', 'question', 'choice', 'id']);
  await addIndex(db, 'surveyEntries', ['answerId']);
}
