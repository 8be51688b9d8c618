import type { Feature } from '../platform/server';
import { addAnsweringRoutes } from './answering';
import { addEditingRoutes } from './editing';
import { addResultRoutes } from './results';
import { createSurveyTables } from './tables';

export const surveys: Feature = {
  migrations: { '0228-surveys': createSurveyTables },
  // Entries go with the answer that they repeat.
  tables: { surveys: 'none', surveyAnswers: { by: 'userId', onDeletion: 'erase' }, surveyEntries: 'none' },
  register(server) {
    addAnsweringRoutes(server);
    addEditingRoutes(server);
    addResultRoutes(server);
  },
};
