import { explainIssue } from '@smart-community/core/api/explain';
import { calendarDate, refuse, timeOfDay } from '@smart-community/core/api/fields';
import { surveyInput, type Survey } from '@smart-community/core/surveys/api';
import type { QuestionType } from '@smart-community/core/surveys/questions';
import { addDays, instantAt, localTime, minutesOf, toIso } from '@smart-community/core/time';
import { z } from 'zod';

export interface TypedQuestion {
  type: QuestionType;
  text: string;
  /** One a line. */
  options: string;
}

/** A survey as the editor holds it, with its closing time on the community's clock. */
export interface TypedSurvey {
  title: string;
  closesOn: string;
  closesAt: string;
  questions: TypedQuestion[];
}

export const blankQuestion: TypedQuestion = { type: 'single', text: '', options: '' };

export function typedSurvey(survey: Survey | undefined, today: string, timeZone: string): TypedSurvey {
  if (!survey)
    return { title: '', closesOn: addDays(today, 7), closesAt: '18:00', questions: [blankQuestion] };
  const { date, time } = localTime(Date.parse(survey.closesAt), timeZone);
  const questions = survey.questions.map(({ type, text, options }) => ({
    type,
    text,
    options: options.join('\n'),
  }));
  return { title: survey.title, closesOn: date, closesAt: time, questions };
}

export function surveyBody(
  { title, closesOn, closesAt, questions }: TypedSurvey,
  timeZone: string,
): z.input<typeof surveyInput> {
  return {
    title,
    closesAt: toIso(instantAt(closesOn, minutesOf(closesAt), timeZone)),
    questions: questions.map(({ type, text, options }) => ({
      type,
      text,
      options: type === 'text' ? [] : options.split('\n').filter(line => line.trim() !== ''),
    })),
  };
}

/** The server's own rules, with a fault in any option shown on the box that holds them all. */
export function typedSurveySchema(timeZone: string): z.ZodType<unknown, TypedSurvey> {
  return z
    .object({
      title: z.string(),
      closesOn: calendarDate,
      closesAt: timeOfDay,
      questions: z.custom<TypedQuestion[]>(),
    })
    .transform((typed, context) => {
      for (const issue of surveyInput.safeParse(surveyBody(typed, timeZone)).error?.issues ?? [])
        refuse(context, explainIssue(issue), issue.path.slice(0, 3));
      return typed;
    });
}
