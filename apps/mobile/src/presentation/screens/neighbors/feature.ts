import type { AppFeature } from '../../navigation/types';

export const neighbors: AppFeature = {};
