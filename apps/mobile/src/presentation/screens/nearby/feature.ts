import type { AppFeature } from '../../navigation/types';

export const nearby: AppFeature = {};
