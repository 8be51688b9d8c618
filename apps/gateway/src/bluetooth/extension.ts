import type { Extension } from '../extensions';

export const bluetooth: Extension = () => ({});
