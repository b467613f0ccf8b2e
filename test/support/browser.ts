import { test as base, expect } from '@playwright/test';

import { AppDriver } from '../../dev/appDriver';
import { PRACTICE_BUILD } from '../../scripts/expo';
import { serveFolder } from '../../scripts/serveFolder';

export const RELEASE_BUILD = 'dist/web';

export const test = base.extend<{ build: string; app: AppDriver; foreignRequests: string[] }>({
  build: [PRACTICE_BUILD, { option: true }],

  // APP_URL points the practice tests at a running `npm start`.
  async app({ page, build }, provide) {
    const runningApp = build === PRACTICE_BUILD && process.env.APP_URL;
    const served = runningApp ? null : await serveFolder(build);
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    await provide(new AppDriver(page, runningApp || served.origin));
    served?.close();
    expect(crashes).toEqual([]);
  },

  async foreignRequests({ context, app }, provide) {
    const urls = [];
    context.on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== app.origin) urls.push(url.href);
    });
    await provide(urls);
  },
});

export { expect };
