import { phrase } from '@smart-community/core/phrase';
import type { AppFeature } from '../../navigation/types';
import { HomePage } from './HomePage';

declare module '../../navigation/types' {
  interface Screens {
    Home: undefined;
  }
  interface Slots {
    /** Beside the bell. */
    homeHeader: object;
    /** Above the service tiles. The doors have order 0. */
    homeSection: object;
    /** Under the note that an application is waiting. */
    awaitingApproval: object;
  }
}

export const home: AppFeature = {
  screens: {
    Home: HomePage,
  },
  tabs: [{ screen: 'Home', label: phrase('Home', '首页'), icon: 'home', access: 'signedIn', order: 0 }],
};
