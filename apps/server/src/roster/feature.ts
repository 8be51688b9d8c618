import type { Feature } from '../platform/server';

export const roster: Feature = { migrations: {}, tables: {}, register() {} };
