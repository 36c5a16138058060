import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,frontend,backend,dev,benchmarks}/**/*.test.ts'],
    exclude: ['**/node_modules/**', '**/*.phone.test.ts'],
    // A leak or a runaway allocation, as on a fuzzed input, fails its test file.
    execArgv: ['--max-old-space-size=256'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
