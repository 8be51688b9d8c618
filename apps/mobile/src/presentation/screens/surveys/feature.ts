import { phrase } from '@smart-community/core/phrase';
import type { Survey } from '@smart-community/core/surveys/api';
import { lazy } from 'react';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    Surveys: undefined;
    Survey: { id: string };
    ManageSurveys: undefined;
    SurveyResults: { id: string };
    SurveyTexts: { id: string; questionId: string; question: string };
    SurveyEditor: { survey?: Survey; hasAnswers?: boolean };
  }
}

const entry = { label: phrase('Surveys', '问卷调查'), icon: 'poll' } as const;

export const surveys: AppFeature = {
  screens: {
    Surveys: lazy(() => import('./SurveysPage')),
    Survey: lazy(() => import('./SurveyPage')),
    ManageSurveys: lazy(() => import('./ManageSurveysPage')),
    SurveyResults: lazy(() => import('./ResultsPage')),
    SurveyTexts: lazy(() => import('./TextsPage')),
    SurveyEditor: lazy(() => import('./SurveyEditorPage')),
  },
  homeTiles: [{ ...entry, screen: 'Surveys', tone: 'good', access: 'resident', order: 33 }],
  manageRows: [{ ...entry, screen: 'ManageSurveys', access: 'content.manage', order: 2, group: 'life' }],
};
