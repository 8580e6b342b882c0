import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';
import { DEVELOPMENT_SETTINGS } from '../../dev/server/serverEnvironment';

// The headless shell is preferred because it has no browser interface to render.
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

function findChromium(): string {
  const executablePath = CHROMIUM_COMMANDS.map((command) =>
    which.sync(command, { nothrow: true }),
  ).find(Boolean);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable',
    );
  }
  return executablePath;
}

export const LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: String(process.env.CHROMIUM_PATH ?? findChromium()),
  args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
};

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: DEVELOPMENT_SETTINGS.COMPANY_LOCALE,
  timezoneId: DEVELOPMENT_SETTINGS.COMPANY_TIME_ZONE,
} satisfies BrowserContextOptions;
