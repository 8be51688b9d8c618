import type { AppFeature } from '../../navigation/types';

export const doorHealth: AppFeature = {};
