import { problems } from '@smart-community/core/api/problem';
import type { Survey } from '@smart-community/core/surveys/api';
import type { Answers, Question } from '@smart-community/core/surveys/questions';
import { toIso } from '@smart-community/core/time';
import type { Caller } from '../platform/caller';
import { takeTurn, type Db, type Tx } from '../platform/database/store';

export async function getSurvey(db: Db, { communityId, userId }: Caller, id: string): Promise<Survey> {
  const { title, closesAt, questions, answers } = await db
    .selectFrom('surveys')
    .leftJoin('surveyAnswers', join => join.onRef('surveyId', '=', 'surveys.id').on('userId', '=', userId))
    .select(['title', 'closesAt', 'questions', 'answers'])
    .where('surveys.id', '=', id)
    .where('surveys.communityId', '=', communityId)
    .executeTakeFirstOrThrow(problems.notFound);
  return {
    id,
    communityId,
    title,
    closesAt: toIso(closesAt),
    questions: JSON.parse(questions) as Question[],
    answered: answers !== null,
    answers: answers === null ? null : (JSON.parse(answers) as Answers),
  };
}

/** The survey, which no other write can change or answer until `tx` ends. */
export async function holdSurvey(tx: Tx, caller: Caller, id: string): Promise<Survey> {
  await takeTurn(tx, 'surveys', id);
  return getSurvey(tx, caller, id);
}

export async function countSubmissions(db: Db, surveyId: string): Promise<number> {
  const { count } = await db
    .selectFrom('surveyAnswers')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('surveyId', '=', surveyId)
    .executeTakeFirstOrThrow();
  return count;
}
