import type { Feature } from '../platform/server';

export const staff: Feature = { migrations: {}, tables: {}, register() {} };
