import type { Feature } from '../platform/server';

export const rentals: Feature = { migrations: {}, tables: {}, register() {} };
