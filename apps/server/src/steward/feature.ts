import type { Feature } from '../platform/server';

export const steward: Feature = { migrations: {}, tables: {}, register() {} };
