import { surveyApi, surveyProblems } from '@smart-community/core/surveys/api';
import { submissionFor, type Answers, type Question } from '@smart-community/core/surveys/questions';
import { toIso } from '@smart-community/core/time';
import { sql, type SqlBool } from 'kysely';
import { v4 as randomId } from 'uuid';
import { fetchPage } from '../platform/database/paging';
import type { Row } from '../platform/database/store';
import { parseInput } from '../platform/http/router';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import { idOfNew } from '../retries';
import { getSurvey, holdSurvey } from './queries';

type Entry = Pick<Row<'surveyEntries'>, 'question' | 'choice' | 'text'>;

function entriesOf(questions: Question[], answers: Answers): Entry[] {
  const given = new Map(Object.entries(answers));
  return questions.flatMap(({ id, type, options }, question) =>
    [given.get(id) ?? []]
      .flat()
      .map(answer =>
        type === 'text'
          ? { question, choice: 0, text: answer }
          : { question, choice: options.indexOf(answer), text: null },
      ),
  );
}

export function addAnsweringRoutes({ router, store, live, clock }: Server): void {
  router.add(surveyApi.list, ({ caller: { communityId, userId }, query }) => {
    const isOpen = query.state === 'open';
    const answered = sql<SqlBool>`exists (select 1 from "surveyAnswers" where "surveyId" = surveys.id and "userId" = ${userId})`;
    const surveys = store.read
      .selectFrom('surveys')
      .select(['id', 'communityId', 'title', 'closesAt', answered.as('answered')])
      .where('communityId', '=', communityId)
      .where('closesAt', isOpen ? '>' : '<=', clock.now());
    return fetchPage(surveys, { by: ['closesAt', 'id'], direction: isOpen ? 'asc' : 'desc' }, query, row => ({
      ...row,
      closesAt: toIso(row.closesAt),
      answered: Boolean(row.answered),
    }));
  });

  router.add(surveyApi.get, ({ caller, params }) => getSurvey(store.read, caller, params.id));

  router.add(surveyApi.submit, ({ caller, params: { id: surveyId }, body }) =>
    store.write(async tx => {
      const { communityId, userId } = caller;
      const id = idOfNew(`survey answer ${surveyId}`, caller, body.requestId);
      const { questions, closesAt, answers: earlier } = await holdSurvey(tx, caller, surveyId);
      if (earlier) {
        await tx
          .selectFrom('surveyAnswers')
          .select('id')
          .where('id', '=', id)
          .executeTakeFirstOrThrow(surveyProblems.answered);
        return { surveyId, userId, answers: earlier };
      }
      if (tx.now >= Date.parse(closesAt)) throw surveyProblems.closed();
      if (Object.keys(body.answers).some(key => !questions.some(question => question.id === key)))
        throw surveyProblems.changed();
      const { answers } = parseInput(submissionFor(questions), body);
      const shared = { communityId, surveyId, createdAt: tx.now };
      await tx
        .insertInto('surveyAnswers')
        .values({ ...shared, id, userId, answers: JSON.stringify(answers) })
        .execute();
      // Random ids, so that the order of texts does not tell who wrote them.
      const entries = entriesOf(questions, answers).map(entry => ({
        ...shared,
        ...entry,
        id: randomId(),
        answerId: id,
      }));
      await tx.insertInto('surveyEntries').values(entries).execute();
      live.stale(tx, rooms.user(communityId, userId), surveyApi.list, surveyApi.get);
      live.stale(tx, rooms.staff(communityId, 'content.manage'), surveyApi.results, surveyApi.texts);
      return { surveyId, userId, answers };
    }),
  );
}
