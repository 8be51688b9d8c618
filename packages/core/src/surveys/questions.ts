import { z } from 'zod';
import { because, optionalText, refuse, text } from '../api/fields';
import { phrase, type Phrase } from '../phrase';

export const MAX_QUESTIONS = 30;
export const MAX_OPTIONS = 20;
export const MAX_ANSWER_LENGTH = 1000;

const questionType = z.enum(['single', 'multi', 'text']);
export type QuestionType = z.output<typeof questionType>;

export const questionSchema = z.object({
  id: z.string(),
  type: questionType,
  text: z.string(),
  options: z.array(z.string()),
});
export type Question = z.output<typeof questionSchema>;

const questionInput = z
  .object({
    id: z
      .string()
      .regex(/^[a-z\d][\w-]{0,39}$/i)
      .optional(),
    type: questionType,
    text: text(200),
    options: z.array(text(100)).max(MAX_OPTIONS).default([]),
  })
  .refine(
    ({ type, options }) => type === 'text' || options.length >= 2,
    because('Give at least two options', '请至少填写两个选项', ['options']),
  )
  .refine(
    ({ options }) => new Set(options).size === options.length,
    because('Two options are the same', '有重复的选项', ['options']),
  )
  .transform(question => (question.type === 'text' ? { ...question, options: [] } : question));
export type QuestionInput = z.output<typeof questionInput>;

export const questionsInput = z
  .array(questionInput)
  .min(1)
  .max(MAX_QUESTIONS)
  .refine(
    questions => {
      const ids = questions.flatMap(({ id }) => id ?? []);
      return new Set(ids).size === ids.length;
    },
    because('Two questions have the same id', '问题编号重复'),
  );

/** By question id: the chosen option, a list of them, or the text. */
export const answersInput = z.record(
  z.string().max(40),
  z.union([optionalText(MAX_ANSWER_LENGTH), z.array(text(100)).max(MAX_OPTIONS)]),
);
export type Answers = z.output<typeof answersInput>;

function faultOf({ type, options }: Question, answer: Answers[string] | undefined): Phrase | null {
  if (type === 'text') return Array.isArray(answer) ? phrase('Answer in words', '请用文字回答') : null;
  const picks = answer ? [answer].flat() : [];
  const isOffered = picks.every(pick => options.includes(pick)) && new Set(picks).size === picks.length;
  if (type === 'single')
    return isOffered && picks.length === 1 ? null : phrase('Choose one option', '请选择一项');
  return isOffered && picks.length > 0 ? null : phrase('Choose one or more options', '请至少选择一项');
}

/** The rules for answering these questions, for the form and the server. Only text may be left blank. */
export function submissionFor(questions: Question[]): z.ZodType<{ answers: Answers }, { answers: Answers }> {
  return z.object({ answers: answersInput }).transform((submission, context) => {
    const given = new Map(Object.entries(submission.answers));
    const answers: Answers = {};
    for (const question of questions) {
      const answer = given.get(question.id);
      const fault = faultOf(question, answer);
      if (fault) refuse(context, fault, ['answers', question.id]);
      else if (answer) answers[question.id] = question.type === 'multi' ? [answer].flat() : String(answer);
    }
    if (context.issues.length === 0 && Object.keys(answers).length === 0)
      refuse(context, phrase('Answer at least one question', '请至少回答一个问题'));
    return { answers };
  });
}
