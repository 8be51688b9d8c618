import type { Feature } from '../platform/server';

export const intercom: Feature = { migrations: {}, tables: {}, register() {} };
