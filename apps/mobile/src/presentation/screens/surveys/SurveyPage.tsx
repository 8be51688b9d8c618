import { phrase } from '@smart-community/core/phrase';
import { surveyApi, type Survey } from '@smart-community/core/surveys/api';
import { submissionFor } from '@smart-community/core/surveys/questions';
import type { ReactElement } from 'react';
import { get, useController } from 'react-hook-form';
import { call } from '../../../data/api';
import { DraftNote, SubmitButton } from '../../components/forms/Fields';
import { Page } from '../../components/Page';
import { Loaded } from '../../components/States';
import { Callout } from '../../components/Tag';
import { useApiForm } from '../../hooks/form';
import { useReply, type Reply } from '../../hooks/replies';
import type { Screens } from '../../navigation/types';
import { QuestionCard } from './QuestionCard';
import { SurveyHeading } from './SurveyHeading';
import { hasClosed } from './wording';

const TITLE = phrase('Survey', '问卷');

function Answering({ survey, reply }: { survey: Survey; reply: Reply<Survey> }): ReactElement {
  const { id, questions } = survey;
  const schema = submissionFor(questions);
  const form = useApiForm({
    schema,
    defaults: { answers: {} },
    draft: `survey-answers.${id}`,
    // Parsing drops what a draft holds for questions that have since been reworded.
    send: (values, requestId) =>
      call(surveyApi.submit, { params: { id }, body: { ...schema.parse(values), requestId } }),
    success: phrase('Thank you', '感谢参与'),
  });
  const { field, fieldState, formState } = useController({ control: form.control, name: 'answers' });
  const unanswered = phrase('Some questions above still need an answer.', '上方还有问题未作答。');
  const footer = (
    <>
      {fieldState.invalid && <Callout tone="bad" words={unanswered} />}
      <SubmitButton form={form} label={phrase('Submit', '提交')} />
    </>
  );
  return (
    <Page title={TITLE} reply={reply} footer={footer}>
      <SurveyHeading survey={survey} note={phrase('You can submit once', '只能提交一次')} />
      <DraftNote form={form} />
      {questions.map((question, index) => (
        <QuestionCard
          key={question.id}
          question={question}
          ordinal={index + 1}
          answer={field.value[question.id]}
          error={get(formState.errors, `answers.${question.id}.message`)}
          onChange={answer => field.onChange({ ...field.value, [question.id]: answer })}
        />
      ))}
    </Page>
  );
}

function Finished({ survey }: { survey: Survey }): ReactElement {
  const { questions, answers } = survey;
  return (
    <>
      <SurveyHeading survey={survey} />
      {answers ? (
        <Callout
          tone="good"
          icon="check-circle"
          words={phrase('You have answered this survey.', '您已提交该问卷。')}
        />
      ) : (
        <Callout tone="caution" words={phrase('This survey has closed.', '问卷已截止。')} />
      )}
      {answers &&
        questions.map((question, index) => (
          <QuestionCard
            key={question.id}
            question={question}
            ordinal={index + 1}
            answer={answers[question.id]}
          />
        ))}
    </>
  );
}

export default function SurveyPage({ id }: Screens['Survey']): ReactElement {
  const reply = useReply(surveyApi.get, { params: { id } });
  const { data } = reply;
  if (data && !data.answered && !hasClosed(data.closesAt)) return <Answering survey={data} reply={reply} />;
  return (
    <Page title={TITLE} reply={reply}>
      <Loaded reply={reply}>{survey => <Finished survey={survey} />}</Loaded>
    </Page>
  );
}
