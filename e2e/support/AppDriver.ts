import {
  expect,
  type Locator,
  type Page,
  type Request,
} from '@playwright/test';
import { PREVIEW_STORAGE_KEYS } from '../../dev/browser/previewGlobals';
import type { FakeDeviceState } from '../../dev/fakes/FakeDevice';
import { TEST_LOGINS, type TestRole } from '../../dev/testLogins';

const IDLE_PERIOD_MS = 300;

/** Drives the browser preview as a user and controls its fake device. */
export class AppDriver {
  private readonly pendingRequests = new Set<Request>();
  private lastRequestEndedAtMs = 0;

  private constructor(readonly page: Page) {
    const handleRequestEnd = (request: Request): void => {
      this.pendingRequests.delete(request);
      this.lastRequestEndedAtMs = Date.now();
    };
    page.on('request', (request) => {
      if (!request.url().endsWith('/events')) {
        this.pendingRequests.add(request);
      }
    });
    page.on('requestfinished', handleRequestEnd);
    page.on('requestfailed', handleRequestEnd);
    // A reload drops requests without reporting their end.
    page.on('domcontentloaded', () => this.pendingRequests.clear());
  }

  /** Loads the app in `page`, connected to `apiUrl`, and waits for Sign-in. */
  static async start(page: Page, apiUrl: string): Promise<AppDriver> {
    await page.addInitScript(
      ([key, value]) => localStorage.setItem(key, value),
      [PREVIEW_STORAGE_KEYS.apiUrl, apiUrl] as const,
    );
    await page.goto('/');
    const app = new AppDriver(page);
    await app.getButton('Sign in').waitFor();
    return app;
  }

  /** Visible text only: screens lower in the stack stay in the document. A string matches exactly. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** A string matches the accessible name exactly. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  async submitCredentials({
    email,
    password,
  }: {
    email: string;
    password: string;
  }): Promise<void> {
    await this.page.getByLabel('Email', { exact: true }).fill(email);
    await this.page.getByLabel('Password', { exact: true }).fill(password);
    await this.getButton('Sign in').click();
  }

  /** Signs in and waits for Home and for the prefetch, so that the test can go offline. */
  async signIn(role: TestRole): Promise<void> {
    await this.submitCredentials(TEST_LOGINS[role]);
    await expect(this.getText(/^Hi, /)).toBeVisible();
    await this.waitUntilIdle();
  }

  /** Waits until no request, except the event stream, has been in flight for IDLE_PERIOD_MS. */
  async waitUntilIdle(): Promise<void> {
    await expect
      .poll(
        () =>
          this.pendingRequests.size === 0 &&
          Date.now() - this.lastRequestEndedAtMs > IDLE_PERIOD_MS,
        { intervals: [50] },
      )
      .toBe(true);
  }

  /** Opens a screen without reloading the app. `page.reload()` is an app restart. */
  async openScreen(url: string): Promise<void> {
    await this.page.evaluate(
      (screenUrl) => window.preview?.navigate(screenUrl),
      url,
    );
  }

  async setDeviceState(changes: Partial<FakeDeviceState>): Promise<void> {
    await this.page.evaluate(
      (state) => window.preview?.device.setState(state),
      changes,
    );
  }

  getDeviceState(): Promise<FakeDeviceState | undefined> {
    return this.page.evaluate(() => window.preview?.device.getState());
  }
}
