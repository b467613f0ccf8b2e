import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';

import { chromiumOptions } from '../../scripts/chromium';
import { exportPractice, PRACTICE_BUILD } from '../../scripts/expo';
import { serveFolder, type ServedFolder } from '../../scripts/serveFolder';
import { AppDriver } from '../appDriver';
import { LARGE_PHONE, shoot, type Scene } from './shoot';

const SETTLING_MS = 400;

const { values: options, positionals: askedScenes } = parseArgs({
  allowPositionals: true,
  options: { only: { type: 'string', default: '' }, scale: { type: 'string', default: '1' } },
});

async function serveApp(): Promise<ServedFolder> {
  if (process.env.APP_URL) return { origin: process.env.APP_URL, close: () => undefined };
  await exportPractice();
  return serveFolder(PRACTICE_BUILD);
}

async function main(): Promise<void> {
  const served = await serveApp();
  const browser = await chromium.launch(chromiumOptions());
  const allScenes = readdirSync(join(__dirname, 'scenes')).map((file) => parse(file).name);

  for (const sceneName of askedScenes.length > 0 ? askedScenes : allScenes) {
    const { scene }: { scene: Scene } = await import(`./scenes/${sceneName}.ts`);
    const context = await browser.newContext({
      viewport: LARGE_PHONE,
      deviceScaleFactor: Number(options.scale),
      locale: 'en-US',
    });
    const app = new AppDriver(await context.newPage(), served.origin);
    try {
      await app.open();
      await scene(app, async (state) => {
        // What the scene has just done may still be loading or saving.
        await app.page.waitForTimeout(SETTLING_MS);
        if (!new RegExp(options.only).test(state)) return;
        const faults = await shoot(app.page, `${sceneName}-${state}`);
        console.log([`shots/${sceneName}-${state}.png`, ...faults].join('\n  axe '));
        if (faults.length > 0) process.exitCode = 1;
      });
    } catch (error) {
      await app.page.screenshot({ path: `shots/${sceneName}-stopped.png` });
      console.error(`The scene stopped at shots/${sceneName}-stopped.png`, error);
      process.exitCode = 1;
    }
    await context.close();
  }

  await browser.close();
  served.close();
}

void main();
