import type { AppFeature } from '../../navigation/types';

export const borrowing: AppFeature = {};
