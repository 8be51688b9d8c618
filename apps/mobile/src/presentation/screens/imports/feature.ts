import type { AppFeature } from '../../navigation/types';

export const imports: AppFeature = {};
