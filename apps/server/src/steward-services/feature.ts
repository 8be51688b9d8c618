import type { Feature } from '../platform/server';

export const stewardServices: Feature = { migrations: {}, tables: {}, register() {} };
