import { phrase } from '@smart-community/core/phrase';
import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    Rentals: undefined;
    Listing: { id: string };
    NewListing: undefined;
    RentalEnquiries: undefined;
  }
}

const entry = { screen: 'Rentals', label: phrase('Rentals', '房屋租赁'), icon: 'house' } as const;

export const rentals: AppFeature = {
  screens: {
    Rentals: onDemand(() => import('./RentalsPage')),
    Listing: onDemand(() => import('./ListingPage')),
    NewListing: onDemand(() => import('./NewListingPage')),
    RentalEnquiries: onDemand(() => import('./EnquiriesPage')),
  },
  homeTiles: [{ ...entry, tone: 'caution', access: 'member', order: 43 }],
  manageRows: [{ ...entry, access: 'posts.moderate', order: 43, group: 'life' }],
};
