import type { Feature } from '../platform/server';

export const surveys: Feature = { migrations: {}, tables: {}, register() {} };
