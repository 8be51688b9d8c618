import type { Feature } from '../platform/server';

export const cameras: Feature = { migrations: {}, tables: {}, register() {} };
