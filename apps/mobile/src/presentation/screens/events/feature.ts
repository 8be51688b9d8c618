import type { AppFeature } from '../../navigation/types';

export const events: AppFeature = {};
