import type { Locator, Page } from '@playwright/test';

import { findCategory, loadCatalog, type Catalog } from '../src/catalog';
import { readContent, requireLocale } from '../scripts/readContent';
import type { Messages } from '../src/i18n';
import type { CategoryId, LocaleContent, Situation } from '../src/types';
import { readMessages } from './readMessages';

/** Longer than the slowest entrance animation. */
const ANIMATION_TIMEOUT_MS = 500;

/** Operates the preview by role and label, in the language of the browser context. */
export class AppDriver {
  private constructor(
    readonly page: Page,
    readonly messages: Messages,
    readonly content: LocaleContent,
    private readonly catalog: Catalog,
    private readonly fontScale: number
  ) {}

  static async create(page: Page, localeCode: string, fontScale = 1): Promise<AppDriver> {
    // A seeded generator makes every run draw the same replies.
    await page.addInitScript(() => {
      let state = 1;
      Math.random = () => (state = (state * 16807) % 2147483647) / 2147483647;
    });
    const locale = requireLocale(localeCode);
    const catalog = await loadCatalog(locale, readContent);
    return new AppDriver(
      page,
      readMessages(locale),
      await readContent(locale.code),
      catalog,
      fontScale
    );
  }

  /** Opens a fresh install. `options` is a query string; see docs/development.md. */
  async launch(options = '', storedValues: Record<string, string> = {}): Promise<void> {
    await this.page.context().setStorageState({
      cookies: [],
      origins: [
        {
          origin: 'http://localhost:4173',
          localStorage: Object.entries(storedValues).map(([name, value]) => ({ name, value })),
        },
      ],
    });
    await this.page.goto(`/?fontScale=${this.fontScale}&${options}`);
    await this.page.getByRole('button').first().waitFor();
  }

  async waitForAnimations(): Promise<void> {
    await this.page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  }

  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getSituation(key: string): Situation {
    const situation = this.catalog.searchIndex.situations.find(
      ({ id }) => id.replace(/^\w+-/, '') === key
    );
    if (!situation) {
      throw new Error(`${this.catalog.localeCode} has no situation with key "${key}"`);
    }
    return situation;
  }

  async typeText(text: string): Promise<void> {
    await this.page.getByRole('searchbox').fill(text);
  }

  async drawQuery(query: string): Promise<void> {
    await this.typeText(query);
    await this.getButton(this.messages.find.draw).click();
    await this.getButton(this.messages.results.drawAgain).waitFor();
  }

  async openTab(tab: keyof Messages['tabs']): Promise<void> {
    await this.page.getByRole('tab', { name: this.messages.tabs[tab] }).click();
  }

  async openCategory(categoryId: CategoryId): Promise<void> {
    await this.getButton(findCategory(this.catalog, categoryId)?.title ?? categoryId).click();
  }

  async pickSituation(key: string): Promise<void> {
    const { categoryId, title } = this.getSituation(key);
    await this.openCategory(categoryId);
    await this.page.getByRole('button', { name: title }).first().click();
    await this.getButton(this.messages.results.drawAgain).waitFor();
  }

  async openSettings(): Promise<void> {
    await this.getButton(this.messages.settings.title).click();
  }

  async selectLanguage(code: string): Promise<void> {
    await this.page.getByRole('combobox').first().selectOption(code);
  }

  async copyReply(number: number): Promise<void> {
    await this.getButton(
      this.messages.reply.copyLabel.replace('{{number}}', String(number))
    ).click();
  }

  async toggleFavorite(number: number): Promise<void> {
    await this.page
      .getByRole('checkbox')
      .nth(number - 1)
      .click();
  }

  getRemoveButton(number: number): Locator {
    return this.getButton(
      this.messages.favorites.removeLabel.replace('{{number}}', String(number))
    );
  }

  /** Drags the first favourite `distance` pixels towards the start of the line, without releasing. */
  async dragFirstFavorite(distance: number): Promise<void> {
    await this.getRemoveButton(1).scrollIntoViewIfNeeded();
    const box = (await this.getRemoveButton(1).boundingBox())!;
    const sign = this.catalog.localeCode === 'ar' ? 1 : -1;
    const y = box.y - 20;
    await this.page.mouse.move(box.x + box.width / 2, y);
    await this.page.mouse.down();
    await this.page.mouse.move(box.x + box.width / 2 + sign * distance, y, { steps: 12 });
  }
}
