import type { Feature } from '../platform/server';

export const codeChecks: Feature = { migrations: {}, tables: {}, register() {} };
