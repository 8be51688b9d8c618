import type { Course } from '@smart-community/core/classroom/api';
import { phrase } from '@smart-community/core/phrase';
import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    Classroom: undefined;
    Course: { id: string };
    Lesson: { id: string; lessonId: string };
    CourseEditor: { course?: Course };
  }
}

const entry = { screen: 'Classroom', label: phrase('Classroom', '在线课堂'), icon: 'school' } as const;

export const classroom: AppFeature = {
  screens: {
    Classroom: onDemand(() => import('./CoursesPage')),
    Course: onDemand(() => import('./CoursePage')),
    Lesson: onDemand(() => import('./LessonPage')),
    CourseEditor: onDemand(() => import('./CourseEditorPage')),
  },
  homeTiles: [{ ...entry, tone: 'caution', access: 'member', order: 44 }],
  manageRows: [{ ...entry, access: 'content.manage', order: 44, group: 'life' }],
};
