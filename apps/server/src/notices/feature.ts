import type { Feature } from '../platform/server';

export const notices: Feature = { migrations: {}, tables: {}, register() {} };
