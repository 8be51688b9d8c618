import type { AppFeature } from '../../navigation/types';

export const rentals: AppFeature = {};
