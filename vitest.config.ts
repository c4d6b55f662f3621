import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['core/test/**/*.test.ts', 'backend/test/**/*.test.ts'],
    globalSetup: 'backend/test/support/template.ts',
    testTimeout: 120_000,
    hookTimeout: 180_000,
  },
});
