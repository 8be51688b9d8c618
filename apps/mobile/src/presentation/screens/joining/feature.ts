import { phrase } from '@smart-community/core/phrase';
import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    ResidentsList: undefined;
    ImportResidents: undefined;
    LobbyPoster: undefined;
  }
}

const forOffice = { access: 'people.manage', group: 'people' } as const;

export const joining: AppFeature = {
  screens: {
    ResidentsList: onDemand(() => import('./ResidentsListPage')),
    ImportResidents: onDemand(() => import('./ImportResidentsPage')),
    LobbyPoster: onDemand(() => import('./LobbyPosterPage')),
  },
  manageRows: [
    {
      ...forOffice,
      screen: 'ImportResidents',
      label: phrase('Import residents', '导入住户'),
      icon: 'group-add',
      order: 36,
    },
    {
      ...forOffice,
      screen: 'ResidentsList',
      label: phrase('Residents list', '住户名单'),
      icon: 'list-alt',
      order: 37,
    },
    {
      ...forOffice,
      screen: 'LobbyPoster',
      label: phrase('Lobby poster', '大堂海报'),
      icon: 'qr-code-2',
      order: 38,
    },
  ],
  slots: {
    // Below the doors, so that an offer never comes between a member and a door.
    homeSection: { order: 6, access: 'signedIn', Component: onDemand(() => import('./FurtherHomes')) },
  },
};
