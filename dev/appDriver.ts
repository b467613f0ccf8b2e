import type { Locator, Page } from '@playwright/test';

import { labelPattern } from './labelPattern';
import type { seed, Seeds } from './seed';

declare const chairnoteSeed: typeof seed;

/** Works the web app as a user would, for browser tests, screenshots and benchmarks. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly origin: string,
  ) {}

  /** Loads the page afresh, which restarts the app. */
  async open(path = '/'): Promise<void> {
    await this.page.goto(this.origin + path, { timeout: 300_000 });
  }

  /** Runs one of the functions in dev/seed in the open app. Only a practice build has them. */
  async given<Name extends keyof Seeds>(
    name: Name,
    ...args: Parameters<Seeds[Name]>
  ): Promise<Awaited<ReturnType<Seeds[Name]>>> {
    await this.page.waitForFunction('globalThis.chairnoteSeed !== undefined');
    const call: Parameters<typeof seed> = [name, args];
    return (await this.page.evaluate((seedCall) => chairnoteSeed(...seedCall), call)) as Awaited<
      ReturnType<Seeds[Name]>
    >;
  }

  /** The control with this label. Of several it takes the last, which is the one on top. */
  control(label: string | RegExp): Locator {
    return this.onScreen(this.page.getByLabel(labelPattern(label))).last();
  }

  text(text: string | RegExp): Locator {
    return this.onScreen(this.page.getByText(text)).last();
  }

  async tap(label: string | RegExp): Promise<void> {
    await this.control(label).click();
  }

  async see(text: string | RegExp): Promise<void> {
    await this.text(text).waitFor();
  }

  async scrollTo(text: string | RegExp): Promise<void> {
    await this.text(text).evaluate((element) => {
      element.style.scrollMarginTop = '48px';
      element.scrollIntoView();
    });
  }

  // Tabs that are out of view stay laid out, and are hidden only from screen readers.
  private onScreen(locator: Locator): Locator {
    return locator.and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }
}
