import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import type { Fixtures } from './fixtures';

export interface ScreenState {
  /** Kebab case, starting with the feature: the screenshot's file name. */
  name: string;
  /** Marks the main state of a screen or sheet, which `npm test` checks for accessibility. */
  isPrimary?: boolean;
  /** Starts at Sign-in and returns once the state is visible. */
  open: (fixtures: Fixtures & { page: Page }) => Promise<void>;
}

const STATE_DIRECTORY = path.join(__dirname, '../screen-states');

export function loadScreenStates(): ScreenState[] {
  return readdirSync(STATE_DIRECTORY).flatMap((fileName) => {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Playwright collects tests synchronously.
    const stateModule = require(path.join(STATE_DIRECTORY, fileName)) as {
      screenStates: ScreenState[];
    };
    return stateModule.screenStates;
  });
}

const TRANSITION_DURATION_MS = 500;

/** Sheets and the drawer animate in JavaScript, which Playwright cannot observe. */
export function waitForTransitions(page: Page): Promise<void> {
  return page.waitForTimeout(TRANSITION_DURATION_MS);
}
