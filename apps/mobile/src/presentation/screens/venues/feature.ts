import type { AppFeature } from '../../navigation/types';

export const venues: AppFeature = {};
