import type { AppFeature } from '../../navigation/types';

export const tickets: AppFeature = {};
