import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Options for the Chromium on PATH, with WebGL in software so that no GPU is needed. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath = EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error(`PATH must contain one of ${EXECUTABLE_NAMES.join(', ')}`);
  return { executablePath, args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'] };
}
