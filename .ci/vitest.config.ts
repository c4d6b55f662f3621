import { defineConfig } from 'vitest/config';
import base from '../vitest.config.ts';

export default defineConfig({
  test: {
    ...base.test,
    include: [
      'backend/test/**/*.test.ts',
      '.ci/*.test.ts',
      // These need real court data, which the project does not ship.
      ...(process.env.COURTS_DIR ? ['.ci/real-data/*.test.ts'] : []),
    ],
  },
});
