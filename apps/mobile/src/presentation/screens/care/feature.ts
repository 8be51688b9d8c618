import type { AppFeature } from '../../navigation/types';

export const care: AppFeature = {};
