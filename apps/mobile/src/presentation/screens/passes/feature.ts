import type { AppFeature } from '../../navigation/types';

export const passes: AppFeature = {};
