import type { Feature } from '../platform/server';

export const venues: Feature = { migrations: {}, tables: {}, register() {} };
