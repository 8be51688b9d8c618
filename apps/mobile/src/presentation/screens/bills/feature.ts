import type { AppFeature } from '../../navigation/types';

export const bills: AppFeature = {};
