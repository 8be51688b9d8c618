import type { Feature } from '../platform/server';

export const tickets: Feature = { migrations: {}, tables: {}, register() {} };
