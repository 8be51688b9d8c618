import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { useGo } from '../../navigation/types';
import { SurveyList } from './SurveyList';

export default function SurveysPage(): ReactElement {
  const go = useGo();
  return (
    <SurveyList
      rowOf={({ id, answered }) => ({
        tag: answered && { label: phrase('Submitted', '已提交'), tone: 'good' },
        onPress: () => go.navigate('Survey', { id }),
      })}
      emptyHint={phrase('Questions from the office will appear here.', '物业发起的问卷会显示在这里。')}
    />
  );
}
