import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Slots {
    /** Beside Chat and Call, while the home has a steward. Fill it with a compact `ActionButton`. */
    stewardAction: object;
  }
}

export const steward: AppFeature = {};
