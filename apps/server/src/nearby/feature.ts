import type { Feature } from '../platform/server';

export const nearby: Feature = { migrations: {}, tables: {}, register() {} };
