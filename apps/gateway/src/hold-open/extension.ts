import type { Extension } from '../extensions';

export const holdOpen: Extension = () => ({});
