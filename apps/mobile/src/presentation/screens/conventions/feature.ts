import type { AppFeature } from '../../navigation/types';

export const conventions: AppFeature = {};
