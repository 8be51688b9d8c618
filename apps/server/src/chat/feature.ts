import type { Feature } from '../platform/server';

export const chat: Feature = { migrations: {}, tables: {}, register() {} };
