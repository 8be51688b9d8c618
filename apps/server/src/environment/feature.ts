import type { Feature } from '../platform/server';

export const environment: Feature = { migrations: {}, tables: {}, register() {} };
