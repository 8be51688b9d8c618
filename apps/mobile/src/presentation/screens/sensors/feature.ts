import type { AppFeature } from '../../navigation/types';

export const sensors: AppFeature = {};
