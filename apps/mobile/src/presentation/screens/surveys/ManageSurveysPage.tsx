import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { useGo } from '../../navigation/types';
import { SurveyList } from './SurveyList';

export default function ManageSurveysPage(): ReactElement {
  const go = useGo();
  return (
    <SurveyList
      rowOf={({ id }) => ({ onPress: () => go.navigate('SurveyResults', { id }) })}
      emptyHint={phrase('Ask the residents something with the + button.', '点击 + 向住户发起问卷。')}
      add={{ label: phrase('New survey', '新建问卷'), onPress: () => go.navigate('SurveyEditor', {}) }}
    />
  );
}
