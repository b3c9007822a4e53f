import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { PORTS } from './dev/emulatorSettings.mjs';
import { findChromium } from './dev/server/prerequisites.mjs';

export default defineConfig({
  outputDir: 'build/test-results',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.max(2, availableParallelism() - 1),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://localhost:${PORTS.metro}`,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--disable-quic',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.mjs' },
    { name: 'accessibility', testDir: 'e2e', testMatch: 'scanAccessibility.mjs' },
    { name: 'screenshots', testDir: 'e2e', testMatch: 'takeScreenshots.mjs' },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.mjs', workers: 1, timeout: 900_000 },
  ],
});
