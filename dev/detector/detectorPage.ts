import { basename, join } from 'node:path';

import type { Browser, Page } from '@playwright/test';
import { build } from 'esbuild';

async function bundleDetector(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [join(__dirname, 'page.ts')],
    bundle: true,
    write: false,
  });
  return outputFiles.map((file) => file.text).join('');
}

/** A page that holds the app's own browser detector. Every request is answered from disk. */
export async function openDetectorPage(browser: Browser): Promise<Page> {
  const [page, script] = await Promise.all([browser.newPage(), bundleDetector()]);
  await page.route('**', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.route('**/face-mesh/*', (route) =>
    route.fulfill({
      path: require.resolve(`@mediapipe/face_mesh/${basename(route.request().url())}`),
    }),
  );
  await page.goto('http://localhost/');
  await page.addScriptTag({ content: script });
  return page;
}
