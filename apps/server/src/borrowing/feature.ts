import type { Feature } from '../platform/server';

export const borrowing: Feature = { migrations: {}, tables: {}, register() {} };
