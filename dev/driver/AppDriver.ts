import type { Browser, Locator, Page } from '@playwright/test';
import type { Credentials, Language } from '@semblante/domain';
import type { TFunction } from 'i18next';
import { createI18n } from '../../src/config/i18n';
import { PHONE_VIEWPORT } from '../chromium';

export const PHONE_CONTEXT_OPTIONS = { viewport: PHONE_VIEWPORT, hasTouch: true, isMobile: true };

/** Page object for the app in Chromium, shared by tests, screenshots and benchmarks. */
export class AppDriver {
  readonly page: Page;
  readonly t: TFunction;

  constructor(page: Page, language: Language = 'en') {
    this.page = page;
    this.t = createI18n(language).t;
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getDialogButton(name: string | RegExp): Locator {
    return this.page.getByRole('dialog').getByRole('button', { name, exact: true });
  }

  getField(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  getHeading(name: string | RegExp): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  /** Matches visible text only, because the navigator keeps inactive screens in the DOM. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  async submitSignInForm({ email, password }: Credentials): Promise<void> {
    await this.page.goto('/');
    await this.getButton(this.t('account.signIn')).click();
    await this.getField(this.t('account.email')).fill(email);
    await this.getField(this.t('account.password')).fill(password);
    await this.getButton(this.t('account.signIn')).click();
  }

  async signIn(credentials: Credentials): Promise<void> {
    await this.submitSignInForm(credentials);
    await this.getHeading(this.t('patients.title')).waitFor();
  }

  async openPatient(name: string): Promise<void> {
    await this.page.getByTestId('patient-row').filter({ hasText: name }).click();
    await this.getHeading(name).waitFor();
  }

  /** Expands the dev panel, awaits `action`, then collapses the panel. */
  async runInDevPanel(action: (panel: Locator) => Promise<unknown>): Promise<void> {
    await this.getButton('Dev panel').click();
    await action(this.page.locator('#panel'));
    await this.getButton('Dev panel').click();
  }

  setNetworkEnabled(enabled: boolean): Promise<void> {
    return this.runInDevPanel(panel => panel.getByLabel('Network').setChecked(enabled));
  }
}

/** Opens a blank phone-sized page in a new context, which closes with the page. */
export async function openAppPage(browser: Browser, origin: string): Promise<AppDriver> {
  const page = await browser.newPage({
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: origin,
    locale: 'en-US',
  });
  return new AppDriver(page);
}
