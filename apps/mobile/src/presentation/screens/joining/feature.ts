import type { AppFeature } from '../../navigation/types';

export const joining: AppFeature = {};
