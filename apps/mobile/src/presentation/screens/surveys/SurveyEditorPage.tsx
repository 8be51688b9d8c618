import { phrase } from '@smart-community/core/phrase';
import { surveyApi } from '@smart-community/core/surveys/api';
import { MAX_QUESTIONS } from '@smart-community/core/surveys/questions';
import type { ReactElement } from 'react';
import { call } from '../../../data/api';
import { AskFirstButton } from '../../components/AskFirstButton';
import { CalendarField } from '../../components/forms/CalendarField';
import { TextField } from '../../components/forms/Fields';
import { FormPage } from '../../components/forms/FormPage';
import { PanelsField } from '../../components/forms/PanelsField';
import { Panel } from '../../components/Layout';
import { optionsOf, Pills } from '../../components/Pills';
import { Callout } from '../../components/Tag';
import { useCommunityTime } from '../../hooks/account';
import { useApiForm } from '../../hooks/form';
import { useGo, type Screens } from '../../navigation/types';
import { blankQuestion, surveyBody, typedSurvey, typedSurveySchema, type TypedSurvey } from './survey-form';
import { typeNames } from './wording';

export default function SurveyEditorPage({ survey, hasAnswers }: Screens['SurveyEditor']): ReactElement {
  const go = useGo();
  const { today, timeZone } = useCommunityTime();
  const params = { id: survey?.id ?? 'new' };
  const defaults = typedSurvey(survey, today(), timeZone);

  function send(typed: TypedSurvey, requestId: string): Promise<unknown> {
    const body = surveyBody(typed, timeZone);
    if (!survey) return call(surveyApi.create, { body: { ...body, requestId } });
    // The fields hold whole minutes, and a draft may hold questions from before the first answer.
    const isTimeKept = typed.closesOn === defaults.closesOn && typed.closesAt === defaults.closesAt;
    return call(surveyApi.update, {
      params,
      body: {
        ...body,
        ...(isTimeKept && { closesAt: survey.closesAt }),
        ...(hasAnswers && { questions: survey.questions }),
      },
    });
  }

  const form = useApiForm({
    schema: typedSurveySchema(timeZone),
    defaults,
    draft: `survey.${params.id}`,
    send,
    success: survey ? phrase('Saved', '已保存') : phrase('Published', '已发布'),
    onDone: () => go.goBack(),
  });
  return (
    <FormPage
      title={survey ? phrase('Edit the survey', '编辑问卷') : phrase('New survey', '新建问卷')}
      form={form}
      submitLabel={survey ? phrase('Save', '保存') : phrase('Publish', '发布')}
    >
      <Panel>
        <TextField form={form} name="title" label={phrase('Title', '标题')} />
        <CalendarField form={form} name="closesOn" mode="date" label={phrase('Closing day', '截止日期')} />
        <CalendarField form={form} name="closesAt" mode="time" label={phrase('Closing time', '截止时间')} />
      </Panel>
      {hasAnswers ? (
        <Callout
          icon="lock"
          words={phrase(
            'People have answered, so the questions cannot change.',
            '已有人作答，题目不能再修改。',
          )}
        />
      ) : (
        <PanelsField
          form={form}
          name="questions"
          titleOf={ordinal => phrase(`Question ${ordinal}`, `第 ${ordinal} 题`)}
          addLabel={phrase('Add a question', '添加题目')}
          blank={blankQuestion}
          max={MAX_QUESTIONS}
        >
          {({ item, change, textField }) => (
            <>
              <Pills options={optionsOf(typeNames)} value={item.type} onChange={type => change({ type })} />
              {textField('text', phrase('Wording', '题目'))}
              {item.type !== 'text' &&
                textField('options', phrase('Options', '选项'), {
                  multiline: true,
                  hint: phrase('One on each line', '每行一个'),
                })}
            </>
          )}
        </PanelsField>
      )}
      {survey && (
        <AskFirstButton
          label={phrase('Delete the survey', '删除问卷')}
          question={phrase('Delete this survey?', '删除该问卷？')}
          consequence={phrase('Its answers are deleted too.', '所有回答将一并删除。')}
          act={() => call(surveyApi.remove, { params })}
          onDone={() => go.pop(2)}
        />
      )}
    </FormPage>
  );
}
