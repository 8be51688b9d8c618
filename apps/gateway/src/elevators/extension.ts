import type { Extension } from '../extensions';

export const elevators: Extension = () => ({});
