import type { Feature } from '../platform/server';

export const profile: Feature = { migrations: {}, tables: {}, register() {} };
