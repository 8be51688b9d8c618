import type { AppFeature } from '../../navigation/types';

export const elevators: AppFeature = {};
