import { phrase } from '@smart-community/core/phrase';
import type { Survey } from '@smart-community/core/surveys/api';
import { onDemand } from '../../components/on-demand';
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
    Surveys: onDemand(() => import('./SurveysPage')),
    Survey: onDemand(() => import('./SurveyPage')),
    ManageSurveys: onDemand(() => import('./ManageSurveysPage')),
    SurveyResults: onDemand(() => import('./ResultsPage')),
    SurveyTexts: onDemand(() => import('./TextsPage')),
    SurveyEditor: onDemand(() => import('./SurveyEditorPage')),
  },
  homeTiles: [{ ...entry, screen: 'Surveys', tone: 'good', access: 'resident', order: 33 }],
  manageRows: [{ ...entry, screen: 'ManageSurveys', access: 'content.manage', order: 2, group: 'life' }],
};
