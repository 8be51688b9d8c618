import { defineConfig } from 'vitest/config';

const project = (name: string, ...include: string[]): object => ({
  test: { name, include, testTimeout: 90_000, hookTimeout: 90_000, expect: { poll: { timeout: 15_000 } } },
});

export default defineConfig({
  test: {
    projects: [
      project('rules', 'packages/core/**/*.test.ts', 'apps/gateway/**/*.test.ts'),
      project('server', 'apps/server/**/*.test.ts', 'cli/**/*.test.ts'),
      project('browser', 'e2e/**/*.test.ts'),
    ],
  },
});
