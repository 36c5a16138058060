import { defineConfig } from 'vitest/config';

/** The long run of every test that calls `scaleRunCount`. */
export default defineConfig({
  test: {
    include: [
      'dev/fault-tests/**/*.test.ts',
      'backend/app-fuzz.test.ts',
      'core/formats/read-track-file.test.ts',
      'core/gatt/packet-reader.test.ts',
      'core/geo/parse-coordinates.test.ts',
      'frontend/features/offline-packs/mbtiles-import.test.ts',
      'frontend/features/user-data/user-data-controller.test.ts',
    ],
    env: { FAULT_RUN_FACTOR: process.env.FAULT_RUN_FACTOR ?? '50' },
    execArgv: ['--max-old-space-size=256'],
    reporters: 'verbose',
    maxConcurrency: 8,
    testTimeout: 2 * 3600_000,
    hookTimeout: 120_000,
  },
});
