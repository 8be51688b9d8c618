import type { AppFeature } from '../../navigation/types';

export const surveys: AppFeature = {};
