import type { TFunction } from 'i18next';
import { expect, type Locator, type Page } from 'playwright/test';

import { createSession, type Account, type Backend } from '../../dev/backend/accounts';
import type { PreviewOptions } from '../../dev/preview/PreviewOptions';
import { createI18n, resolveLanguage } from '../../src/i18n/createI18n';
import type { Settings } from '../../src/stores/createSettingsStore';
import { ApiConnection } from './ApiConnection';
import { getRunVariable } from './testRun';

interface DeviceOptions {
  locale: string | undefined;
  textScale: number;
}

interface LaunchOptions {
  /** A deep link such as `belfry://news/ID`. */
  link?: string;
  /** Starts signed in, without the sign-in screens. */
  account?: Account;
  settings?: Partial<Settings>;
  /** Answers to the system's prompts, by the names of dev/adapters/browserPermissions.ts. */
  permissions?: Record<string, 'granted' | 'denied'>;
}

/** One phone with the app installed. Its storage lasts for the whole test. */
export class App {
  /** The app's texts in this phone's language, for locators that work in every language. */
  readonly t: TFunction;
  private readonly connection: ApiConnection;
  private readonly uncaughtErrors: Error[] = [];

  private constructor(
    readonly page: Page,
    private readonly backend: Backend,
    private readonly device: DeviceOptions,
  ) {
    this.t = createI18n(resolveLanguage('system', [device.locale ?? 'en'])).t;
    this.connection = new ApiConnection(page, backend.environment.PUBLIC_URL);
    page.on('pageerror', error => this.uncaughtErrors.push(error));
  }

  static async create(page: Page, backend: Backend, device: DeviceOptions): Promise<App> {
    const app = new App(page, backend, device);
    const options: PreviewOptions = {
      apiUrl: backend.environment.PUBLIC_URL,
      simulatesPhone: true,
    };
    await page.addInitScript(value => Object.assign(window, { previewOptions: value }), options);
    await app.connection.interceptSockets();
    return app;
  }

  /** The first launch. */
  async launch({ link, ...options }: LaunchOptions = {}): Promise<void> {
    const items = await this.createStorageItems(options);
    const localStorage = Object.entries(items).map(([name, value]) => ({ name, value }));
    const origin = getRunVariable('E2E_PREVIEW_URL');
    await this.page.context().setStorageState({ cookies: [], origins: [{ origin, localStorage }] });
    await this.restart({ link });
  }

  /** A cold start that keeps the phone's storage, and stays offline after `goOffline`. */
  async restart({ link }: Pick<LaunchOptions, 'link'> = {}): Promise<void> {
    const query = link ? `?${new URLSearchParams({ link }).toString()}` : '';
    await this.page.goto(`${getRunVariable('E2E_PREVIEW_URL')}/${query}`);
    await expect(this.page.locator('#splash')).toHaveCount(0);
  }

  goOffline(): Promise<void> {
    return this.connection.disconnect();
  }

  goOnline(): Promise<void> {
    return this.connection.connect();
  }

  /** Covered screens and inactive tabs stay in the DOM; this finds text on the front screen only. */
  getByText(text: string | RegExp, options?: { exact?: boolean }): Locator {
    return this.page.getByText(text, options).and(this.page.locator(':not([aria-hidden=true] *)'));
  }

  /** Role queries skip covered screens by themselves. */
  getByRole(role: Parameters<Page['getByRole']>[0], name?: string | RegExp): Locator {
    return this.page.getByRole(role, { name });
  }

  checkNoUncaughtError(): void {
    expect(this.uncaughtErrors.map(error => error.stack)).toEqual([]);
  }

  /** Uses the keys and formats of the browser adapters and of the settings and session stores. */
  private async createStorageItems(options: LaunchOptions): Promise<Record<string, string>> {
    const settings: Settings = {
      language: 'system',
      appearance: 'system',
      textScale: this.device.textScale,
      villageId: null,
      ...options.settings,
    };
    const items: Record<string, string> = {
      'storage:settings': JSON.stringify({ version: 1, value: settings }),
    };
    for (const [name, status] of Object.entries(options.permissions ?? {})) {
      items[`permission:${name}`] = status;
    }
    if (options.account) {
      // A session of its own, so that signing out in the app does not end the test's.
      const session = await createSession(this.backend, options.account.user.email);
      items['keychain:session'] = JSON.stringify(session);
    }
    return items;
  }
}
