import { phrase } from '@smart-community/core/phrase';
import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';
import { CallAfterFailure, CallWhileWaiting, GuardPill, KeepDirectory } from './OnDuty';

declare module '../../navigation/types' {
  interface Screens {
    Directory: undefined;
    DirectoryManage: undefined;
    DirectoryEditor: { id?: string };
    DirectoryPreview: undefined;
    DirectoryReview: undefined;
    DirectoryImport: undefined;
  }
}

export const directory: AppFeature = {
  screens: {
    Directory: onDemand(() => import('./DirectoryPage')),
    DirectoryManage: onDemand(() => import('./manage/ManageDirectoryPage')),
    DirectoryEditor: onDemand(() => import('./manage/EntryEditorPage')),
    DirectoryPreview: onDemand(() => import('./manage/PreviewPage')),
    DirectoryReview: onDemand(() => import('./manage/ReviewPage')),
    DirectoryImport: onDemand(() => import('./manage/ImportPhonesPage')),
  },
  homeTiles: [
    {
      screen: 'Directory',
      label: phrase('Phones', '服务电话'),
      icon: 'contact-phone',
      access: 'applicant',
      order: 20,
    },
  ],
  manageRows: [
    {
      screen: 'DirectoryManage',
      label: phrase('Service phones', '服务电话'),
      icon: 'contact-phone',
      access: 'directory.manage',
      order: 10,
      group: 'services',
    },
    {
      screen: 'DirectoryReview',
      label: phrase('Numbers to check', '待核对的电话'),
      icon: 'fact-check',
      access: 'directory.manage',
      order: 11,
      group: 'services',
    },
  ],
  slots: {
    background: { order: 10, access: 'applicant', Component: KeepDirectory },
    homeHeader: { order: 10, access: 'applicant', Component: GuardPill },
    awaitingApproval: { order: 10, access: 'applicant', Component: CallWhileWaiting },
    doorFailure: { order: 90, access: 'applicant', Component: CallAfterFailure },
  },
};
