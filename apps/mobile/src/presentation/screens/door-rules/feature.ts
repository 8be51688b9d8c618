import type { AppFeature } from '../../navigation/types';

export const doorRules: AppFeature = {};
