import type { Feature } from '../platform/server';

export const bills: Feature = { migrations: {}, tables: {}, register() {} };
