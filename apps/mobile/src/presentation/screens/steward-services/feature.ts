import type { AppFeature } from '../../navigation/types';

export const stewardServices: AppFeature = {};
