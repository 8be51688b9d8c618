import type { Feature } from '../platform/server';

export const doorDesk: Feature = { migrations: {}, tables: {}, register() {} };
