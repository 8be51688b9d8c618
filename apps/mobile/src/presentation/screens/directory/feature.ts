import type { AppFeature } from '../../navigation/types';

export const directory: AppFeature = {};
