import type { AppFeature } from '../../navigation/types';

export const cameras: AppFeature = {};
