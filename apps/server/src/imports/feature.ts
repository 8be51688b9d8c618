import type { Feature } from '../platform/server';

export const imports: Feature = { migrations: {}, tables: {}, register() {} };
