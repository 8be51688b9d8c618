import type { Feature } from '../platform/server';

export const conventions: Feature = { migrations: {}, tables: {}, register() {} };
