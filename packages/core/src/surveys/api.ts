import { z } from 'zod';
import { done, id, instant, instantInput, requestId, text } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { problem } from '../api/problem';
import { route } from '../api/route';
import { answersInput, questionSchema, questionsInput } from './questions';

const surveySummarySchema = z.object({
  id,
  communityId: id,
  title: z.string(),
  /** Exclusive. */
  closesAt: instant,
  /** Whether the caller has submitted. */
  answered: z.boolean(),
});
export type SurveySummary = z.output<typeof surveySummarySchema>;

const storedAnswers = z.record(z.string(), z.union([z.string(), z.array(z.string())]));

const surveySchema = surveySummarySchema.extend({
  questions: z.array(questionSchema),
  /** The caller's own. */
  answers: storedAnswers.nullable(),
});
export type Survey = z.output<typeof surveySchema>;

const resultsSchema = z.object({
  submissions: z.int(),
  /** `counts` follows `options`. `texts` is how many wrote something. */
  questions: z.array(questionSchema.extend({ counts: z.array(z.int()), texts: z.int() })),
});
export type SurveyResults = z.output<typeof resultsSchema>;

export const surveyInput = z.object({ title: text(100), questions: questionsInput, closesAt: instantInput });

const surveyState = z.enum(['open', 'closed']);
export type SurveyState = z.output<typeof surveyState>;

export const surveyApi = {
  list: route({
    method: 'GET',
    path: '/surveys',
    summary: 'Open surveys, soonest to close first; or closed ones, latest first',
    access: 'member',
    query: pageQuery.extend({ state: surveyState.default('open') }),
    reply: pageOf(surveySummarySchema),
  }),
  get: route({
    method: 'GET',
    path: '/surveys/:id',
    summary: 'A survey’s questions, and the caller’s answers',
    access: 'member',
    reply: surveySchema,
  }),
  submit: route({
    method: 'POST',
    path: '/surveys/:id/answers',
    summary: 'Answer a survey, once, before it closes',
    access: 'resident',
    body: z.object({ answers: answersInput, requestId }),
    reply: z.object({ surveyId: id, userId: id, answers: storedAnswers }),
  }),
  create: route({
    method: 'POST',
    path: '/surveys',
    summary: 'Open a survey',
    access: 'content.manage',
    body: surveyInput.extend({ requestId }),
    reply: surveySchema,
  }),
  update: route({
    method: 'PUT',
    path: '/surveys/:id',
    summary: 'Change a survey. Its questions are fixed once someone has answered',
    access: 'content.manage',
    body: surveyInput,
    reply: surveySchema,
  }),
  close: route({
    method: 'POST',
    path: '/surveys/:id/close',
    summary: 'Close a survey now',
    access: 'content.manage',
    reply: done,
  }),
  remove: route({
    method: 'DELETE',
    path: '/surveys/:id',
    summary: 'Delete a survey and its answers',
    access: 'content.manage',
    reply: done,
  }),
  results: route({
    method: 'GET',
    path: '/surveys/:id/results',
    summary: 'How many chose each option',
    access: 'content.manage',
    reply: resultsSchema,
  }),
  texts: route({
    method: 'GET',
    path: '/surveys/:id/texts/:questionId',
    summary: 'The answers to a text question, without names and in no telling order',
    access: 'content.manage',
    query: pageQuery,
    reply: pageOf(z.object({ id, text: z.string() })),
  }),
};

export const surveyProblems = {
  closed: problem(409, 'survey_closed', 'This survey has closed', '问卷已截止'),
  answered: problem(409, 'already_answered', 'You have already answered this survey', '您已提交过该问卷'),
  changed: problem(
    409,
    'survey_changed',
    'The questions have changed. Open the survey again',
    '问卷题目已修改，请重新打开问卷',
  ),
  questionsFixed: problem(
    409,
    'questions_fixed',
    'People have answered, so the questions cannot change',
    '已有人作答，题目不能再修改',
  ),
};
