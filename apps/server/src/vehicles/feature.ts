import type { Feature } from '../platform/server';

export const vehicles: Feature = { migrations: {}, tables: {}, register() {} };
