import { problems } from '@smart-community/core/api/problem';
import { surveyApi } from '@smart-community/core/surveys/api';
import { fetchPage } from '../platform/database/paging';
import type { Server } from '../platform/server';
import { countSubmissions, getSurvey } from './queries';

export function addResultRoutes({ router, store }: Server): void {
  router.add(surveyApi.results, async ({ caller, params }) => {
    const { id, questions } = await getSurvey(store.read, caller, params.id);
    const tallies = await store.read
      .selectFrom('surveyEntries')
      .select(({ fn }) => ['question', 'choice', fn.countAll<number>().as('count')])
      .where('surveyId', '=', id)
      .groupBy(['question', 'choice'])
      .execute();
    const counts = new Map(tallies.map(({ question, choice, count }) => [`${question} ${choice}`, count]));
    const countOf = (question: number, choice: number): number => counts.get(`${question} ${choice}`) ?? 0;
    return {
      submissions: await countSubmissions(store.read, id),
      questions: questions.map((question, index) => ({
        ...question,
        counts: question.options.map((_, choice) => countOf(index, choice)),
        texts: question.type === 'text' ? countOf(index, 0) : 0,
      })),
    };
  });

  router.add(surveyApi.texts, async ({ caller, params, query }) => {
    const { id, questions } = await getSurvey(store.read, caller, params.id);
    const position = questions.findIndex(
      question => question.id === params.questionId && question.type === 'text',
    );
    if (position < 0) throw problems.notFound();
    const texts = store.read
      .selectFrom('surveyEntries')
      .select(['id', 'text'])
      .where('surveyId', '=', id)
      .where('question', '=', position)
      .where('choice', '=', 0);
    return fetchPage(texts, { by: ['id'], direction: 'asc' }, query, row => ({
      id: row.id,
      text: row.text ?? '',
    }));
  });
}
