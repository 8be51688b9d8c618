import type { AppFeature } from '../../navigation/types';

export const chat: AppFeature = {};
