import { phrase } from '@smart-community/core/phrase';
import { lazy } from 'react';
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
    Directory: lazy(() => import('./DirectoryPage')),
    DirectoryManage: lazy(() => import('./manage/ManageDirectoryPage')),
    DirectoryEditor: lazy(() => import('./manage/EntryEditorPage')),
    DirectoryPreview: lazy(() => import('./manage/PreviewPage')),
    DirectoryReview: lazy(() => import('./manage/ReviewPage')),
    DirectoryImport: lazy(() => import('./manage/ImportPhonesPage')),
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
