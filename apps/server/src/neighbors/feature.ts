import type { Feature } from '../platform/server';

export const neighbors: Feature = { migrations: {}, tables: {}, register() {} };
