import type { AppFeature } from '../../navigation/types';

export const vehicles: AppFeature = {};
