import type { Feature } from '../platform/server';

export const doorHealth: Feature = { migrations: {}, tables: {}, register() {} };
