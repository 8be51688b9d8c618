import type { Feature } from '../platform/server';

export const directory: Feature = { migrations: {}, tables: {}, register() {} };
