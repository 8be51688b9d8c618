import { phrase, type Phrase } from '@smart-community/core/phrase';
import { surveyApi, type SurveyState, type SurveySummary } from '@smart-community/core/surveys/api';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { ListPage } from '../../components/ListPage';
import { optionsOf, Pills } from '../../components/Pills';
import { Row, type RowProps } from '../../components/Rows';
import { useList } from '../../hooks/replies';
import { useClosingLabel } from './wording';

const states = optionsOf({ open: phrase('Open', '进行中'), closed: phrase('Closed', '已截止') });

interface SurveyListProps extends Pick<ComponentProps<typeof ListPage>, 'add'> {
  rowOf(survey: SurveySummary): Pick<RowProps, 'tag' | 'onPress'>;
  emptyHint: Phrase;
}

export function SurveyList({ rowOf, emptyHint, add }: SurveyListProps): ReactElement {
  const [state, setState] = useState<SurveyState>('open');
  const closingLabel = useClosingLabel();
  const isOpen = state === 'open';
  return (
    <ListPage
      title={phrase('Surveys', '问卷调查')}
      list={useList(surveyApi.list, { query: { state } })}
      renderItem={survey => (
        <Row
          icon="poll"
          tone={isOpen ? 'brand' : 'neutral'}
          title={survey.title}
          detail={closingLabel(survey.closesAt)}
          {...rowOf(survey)}
        />
      )}
      empty={
        isOpen
          ? { icon: 'poll', title: phrase('No open surveys', '暂无进行中的问卷'), hint: emptyHint }
          : { icon: 'poll', title: phrase('No closed surveys', '暂无已截止的问卷') }
      }
      add={add}
    >
      <Pills options={states} value={state} onChange={setState} />
    </ListPage>
  );
}
