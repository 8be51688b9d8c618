import { phrase } from '@smart-community/core/phrase';
import { lazy } from 'react';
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
    Rentals: lazy(() => import('./RentalsPage')),
    Listing: lazy(() => import('./ListingPage')),
    NewListing: lazy(() => import('./NewListingPage')),
    RentalEnquiries: lazy(() => import('./EnquiriesPage')),
  },
  homeTiles: [{ ...entry, tone: 'caution', access: 'member', order: 43 }],
  manageRows: [{ ...entry, access: 'posts.moderate', order: 43, group: 'life' }],
};
