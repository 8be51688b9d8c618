import type { AppFeature } from '../../navigation/types';

export const staff: AppFeature = {};
