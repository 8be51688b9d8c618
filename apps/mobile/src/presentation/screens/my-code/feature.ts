import type { AppFeature } from '../../navigation/types';

export const myCode: AppFeature = {};
