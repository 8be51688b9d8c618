import type { Feature } from '../platform/server';
import { addEditingRoutes } from './editing';
import { addLearningRoutes } from './learning';
import { addPlayer } from './player';
import { addSampleVideo } from './sample-video';
import { createClassroomTables } from './tables';

export const classroom: Feature = {
  migrations: { '0232-classroom': createClassroomTables },
  tables: {
    courses: 'none',
    lessons: 'none',
    lessonMarks: { by: 'userId', onDeletion: 'erase' },
    lessonLinks: { by: 'userId', onDeletion: 'erase', secret: ['id'] },
  },
  register(server) {
    addLearningRoutes(server);
    addEditingRoutes(server);
    addPlayer(server);
    if (server.options.sampleAccounts) addSampleVideo(server);
  },
};
