import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,frontend,backend,dev,benchmarks}/**/*.test.ts'],
    exclude: ['**/node_modules/**', '**/*.phone.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
