import type { Extension } from '../extensions';

export const sensors: Extension = () => ({});
