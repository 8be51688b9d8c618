import type { Feature } from '../platform/server';

export const passes: Feature = { migrations: {}, tables: {}, register() {} };
