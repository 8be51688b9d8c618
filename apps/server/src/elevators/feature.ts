import type { Feature } from '../platform/server';

export const elevators: Feature = { migrations: {}, tables: {}, register() {} };
