import type { AppFeature } from '../../navigation/types';

export const doorDesk: AppFeature = {};
