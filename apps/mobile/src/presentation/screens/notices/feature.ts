import type { Notice } from '@smart-community/core/notices/api';
import { phrase } from '@smart-community/core/phrase';
import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    Notices: undefined;
    Notice: { id: string };
    NoticeEditor: { notice?: Notice };
  }
}

const entry = { screen: 'Notices', label: phrase('Notices', '公告'), icon: 'campaign' } as const;

export const notices: AppFeature = {
  screens: {
    Notices: onDemand(() => import('./NoticesPage')),
    Notice: onDemand(() => import('./NoticePage')),
    NoticeEditor: onDemand(() => import('./NoticeEditorPage')),
  },
  homeTiles: [{ ...entry, access: 'applicant', order: 13 }],
  manageRows: [{ ...entry, access: 'content.manage', order: 1, group: 'life' }],
  slots: {
    homeSection: { order: 20, access: 'applicant', Component: onDemand(() => import('./LatestNotices')) },
  },
};
