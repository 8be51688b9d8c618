import type { Extension } from '../extensions';

export const health: Extension = () => ({});
