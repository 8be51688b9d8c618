import type { AppFeature } from '../../navigation/types';

export const households: AppFeature = {};
