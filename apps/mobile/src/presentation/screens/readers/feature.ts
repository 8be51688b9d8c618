import type { AppFeature } from '../../navigation/types';

export const readers: AppFeature = {};
