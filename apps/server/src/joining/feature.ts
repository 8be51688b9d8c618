import type { Feature } from '../platform/server';

export const joining: Feature = { migrations: {}, tables: {}, register() {} };
