import type { Feature } from '../platform/server';

export const care: Feature = { migrations: {}, tables: {}, register() {} };
