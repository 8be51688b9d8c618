import type { AppFeature } from '../../navigation/types';

export const bluetooth: AppFeature = {};
