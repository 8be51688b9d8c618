import { problems } from '@smart-community/core/api/problem';
import { phrase, type Phrase } from '@smart-community/core/phrase';
import { surveyApi, surveyProblems } from '@smart-community/core/surveys/api';
import type { QuestionInput } from '@smart-community/core/surveys/questions';
import { hash } from 'node:crypto';
import { audit } from '../audit/record';
import type { Caller } from '../platform/caller';
import type { Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import { idOfNew, insertOnce } from '../retries';
import { countSubmissions, getSurvey, holdSurvey } from './queries';

const wordingOf = ({ type, text, options }: QuestionInput): string => JSON.stringify([type, text, options]);

/** An id follows the wording, so that an answer to a question since reworded fits nothing. */
function storedQuestions(questions: QuestionInput[]): string {
  const idOf = (question: QuestionInput, index: number): string =>
    `q${index + 1}-${hash('sha256', wordingOf(question)).slice(0, 8)}`;
  return JSON.stringify(
    questions.map((question, index) => ({ ...question, id: question.id ?? idOf(question, index) })),
  );
}

function requireFuture(closesAt: number, now: number): void {
  if (closesAt <= now)
    throw problems.invalid(
      'closesAt',
      phrase('The closing time must be in the future', '截止时间须晚于当前时间'),
    );
}

export function addEditingRoutes({ router, store, live }: Server): void {
  async function announce(tx: Tx, caller: Caller, verb: Phrase, title: string): Promise<void> {
    await audit(tx, caller, phrase(`${verb.en} the survey “${title}”`, `${verb.zh}问卷“${title}”`));
    live.stale(tx, rooms.community(caller.communityId), surveyApi.list, surveyApi.get, surveyApi.results);
  }

  router.add(surveyApi.create, ({ caller, body: { title, questions, closesAt, requestId } }) =>
    store.write(async tx => {
      const id = idOfNew('survey', caller, requestId);
      const isNew = await insertOnce(tx, caller, 'surveys', {
        id,
        title,
        closesAt,
        questions: storedQuestions(questions),
      });
      if (isNew) {
        requireFuture(closesAt, tx.now);
        await announce(tx, caller, phrase('Opened', '发起了'), title);
      }
      return getSurvey(tx, caller, id);
    }),
  );

  router.add(surveyApi.update, ({ caller, params: { id }, body: { title, questions, closesAt } }) =>
    store.write(async tx => {
      const before = await holdSurvey(tx, caller, id);
      if (closesAt !== Date.parse(before.closesAt)) requireFuture(closesAt, tx.now);
      const isReworded = questions.map(wordingOf).join() !== before.questions.map(wordingOf).join();
      if (isReworded && (await countSubmissions(tx, id)) > 0) throw surveyProblems.questionsFixed();
      await tx
        .updateTable('surveys')
        .set({ title, closesAt, ...(isReworded && { questions: storedQuestions(questions) }) })
        .where('id', '=', id)
        .execute();
      await announce(tx, caller, phrase('Changed', '修改了'), title);
      return getSurvey(tx, caller, id);
    }),
  );

  router.add(surveyApi.close, ({ caller, params: { id } }) =>
    store.write(async tx => {
      const { title, closesAt } = await holdSurvey(tx, caller, id);
      if (Date.parse(closesAt) <= tx.now) throw surveyProblems.closed();
      await tx.updateTable('surveys').set({ closesAt: tx.now }).where('id', '=', id).execute();
      await announce(tx, caller, phrase('Closed', '结束了'), title);
      return {};
    }),
  );

  router.add(surveyApi.remove, ({ caller, params: { id } }) =>
    store.write(async tx => {
      const { title } = await holdSurvey(tx, caller, id);
      await tx.deleteFrom('surveys').where('id', '=', id).execute();
      await announce(tx, caller, phrase('Deleted', '删除了'), title);
      return {};
    }),
  );
}
