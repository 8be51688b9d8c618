import { phrase } from '@smart-community/core/phrase';
import { surveyApi } from '@smart-community/core/surveys/api';
import type { ReactElement } from 'react';
import { Panel } from '../../components/Layout';
import { ListPage } from '../../components/ListPage';
import { Words } from '../../components/Words';
import { useList } from '../../hooks/replies';
import type { Screens } from '../../navigation/types';

export default function TextsPage({ id, questionId, question }: Screens['SurveyTexts']): ReactElement {
  return (
    <ListPage
      title={phrase('Answers', '回答')}
      list={useList(surveyApi.texts, { params: { id, questionId } })}
      layout="cards"
      renderItem={({ text }) => (
        <Panel>
          <Words selectable>{text}</Words>
        </Panel>
      )}
      empty={{
        icon: 'notes',
        title: phrase('No answers yet', '暂无回答'),
        hint: phrase('They appear here as residents submit.', '住户提交后会显示在这里。'),
      }}
    >
      <Words role="heading" weight="bold">
        {question}
      </Words>
    </ListPage>
  );
}
