import type { Feature } from '../platform/server';

export const doorRules: Feature = { migrations: {}, tables: {}, register() {} };
