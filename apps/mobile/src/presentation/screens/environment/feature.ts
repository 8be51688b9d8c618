import type { AppFeature } from '../../navigation/types';

export const environment: AppFeature = {};
