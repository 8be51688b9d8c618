import type { Feature } from '../platform/server';

export const households: Feature = { migrations: {}, tables: {}, register() {} };
