import { phrase } from '@smart-community/core/phrase';
import type { Venue } from '@smart-community/core/venues/api';
import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    Venues: undefined;
    BookVenue: { venue: Venue };
    Bookings: undefined;
    VenueDesk: undefined;
    VenueDay: { venue: Venue };
    VenueCheckIn: { venue: Venue };
    VenueEditor: { venue?: Venue };
  }
}

export const venues: AppFeature = {
  screens: {
    Venues: onDemand(() => import('./VenuesPage')),
    BookVenue: onDemand(() => import('./BookVenuePage')),
    Bookings: onDemand(() => import('./BookingsPage')),
    VenueDesk: onDemand(() => import('./VenueDeskPage')),
    VenueDay: onDemand(() => import('./VenueDayPage')),
    VenueCheckIn: onDemand(() => import('./CheckInPage')),
    VenueEditor: onDemand(() => import('./VenueEditorPage')),
  },
  homeTiles: [
    {
      screen: 'Venues',
      label: phrase('Venues', '场地预约'),
      icon: 'sports-tennis',
      tone: 'good',
      access: 'member',
      order: 41,
    },
  ],
  manageRows: [
    {
      screen: 'VenueDesk',
      label: phrase('Venues and check-in', '场地与签到'),
      icon: 'sports-tennis',
      access: 'amenities.serve',
      order: 21,
      group: 'life',
    },
  ],
};
