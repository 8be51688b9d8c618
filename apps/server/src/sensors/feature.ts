import type { Feature } from '../platform/server';

export const sensors: Feature = { migrations: {}, tables: {}, register() {} };
