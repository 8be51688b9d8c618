import type { Extension } from '../extensions';

export const cameras: Extension = () => ({});
