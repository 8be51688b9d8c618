import { phrase } from '@smart-community/core/phrase';
import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';
import { KeyKeeper } from './KeyKeeper';
import { ScanButton, ShowMyCode } from './Shortcuts';

declare module '../../navigation/types' {
  interface Screens {
    MyCode: undefined;
    CodeScanner: undefined;
  }
}

export const myCode: AppFeature = {
  screens: {
    MyCode: onDemand(() => import('./MyCodePage')),
    CodeScanner: onDemand(() => import('./ScannerPage')),
  },
  tabs: [
    { screen: 'MyCode', label: phrase('My Code', '我的码'), icon: 'qr-code-2', access: 'member', order: 20 },
  ],
  slots: {
    // Those who await approval register too, so that their code works from the moment it is given.
    background: { order: 10, access: 'applicant', Component: KeyKeeper },
    doorFailure: { order: 2, access: 'member', Component: ShowMyCode },
    manageAction: { order: 10, access: 'doors.assist', Component: ScanButton },
  },
};
