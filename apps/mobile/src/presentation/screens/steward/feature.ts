import type { AppFeature } from '../../navigation/types';

export const steward: AppFeature = {};
