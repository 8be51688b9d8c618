import type { Course } from '@smart-community/core/classroom/api';
import { phrase } from '@smart-community/core/phrase';
import { lazy } from 'react';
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
    Classroom: lazy(() => import('./CoursesPage')),
    Course: lazy(() => import('./CoursePage')),
    Lesson: lazy(() => import('./LessonPage')),
    CourseEditor: lazy(() => import('./CourseEditorPage')),
  },
  homeTiles: [{ ...entry, tone: 'caution', access: 'member', order: 44 }],
  manageRows: [{ ...entry, access: 'content.manage', order: 44, group: 'life' }],
};
