import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Holds the largest phone and the control panel side by side. */
export const VIEWPORT = { width: 1280, height: 990 };

export function getLaunchOptions(): LaunchOptions {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  const executablePath = candidates.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `Cannot find ${candidates.join(' or ')}. Install Chromium or set CHROMIUM_PATH to its executable.`,
    );
  }
  return { executablePath };
}
