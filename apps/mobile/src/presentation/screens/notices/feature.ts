import type { AppFeature } from '../../navigation/types';

export const notices: AppFeature = {};
