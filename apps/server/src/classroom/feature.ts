import type { Feature } from '../platform/server';

export const classroom: Feature = { migrations: {}, tables: {}, register() {} };
