import type { Feature } from '../platform/server';

export const events: Feature = { migrations: {}, tables: {}, register() {} };
