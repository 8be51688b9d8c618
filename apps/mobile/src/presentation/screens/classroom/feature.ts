import type { AppFeature } from '../../navigation/types';

export const classroom: AppFeature = {};
