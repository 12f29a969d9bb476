import { defineConfig } from '@playwright/test';
import { getLaunchOptions, VIEWPORT } from './support/chromium';

export default defineConfig({
  tsconfig: './tsconfig.json',
  globalSetup: './support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    // Without a GPU, each frame of a camera animation costs about as much as a whole test step.
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
    viewport: VIEWPORT,
  },
});
