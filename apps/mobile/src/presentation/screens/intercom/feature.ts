import type { AppFeature } from '../../navigation/types';

export const intercom: AppFeature = {};
