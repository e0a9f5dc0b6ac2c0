import { defineConfig } from 'vitest/config';

export default defineConfig({
  // The app's tsconfig leaves JSX to Metro.
  oxc: { jsx: { runtime: 'automatic' } },
  test: {
    include: ['{apps,packages,dev,evals,test}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
