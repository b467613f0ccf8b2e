import { mkdirSync } from 'node:fs';

import type { Page } from '@playwright/test';
import type Axe from 'axe-core';
import { source as axeSource } from 'axe-core';
import sharp from 'sharp';

import { largestTextScale, motion, typeScale } from '@/constants/theme';

import type { AppDriver } from '../appDriver';

declare const axe: typeof Axe;

/** Walks through some screens and states from a fresh install, calling `shoot` at each. */
export type Scene = (app: AppDriver, shoot: (name: string) => Promise<void>) => Promise<void>;

export const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const GAP = 16;
const WITHOUT_PRACTICE_HANDLE = '[role="button"][aria-label="Practice controls"] { display: none }';

const looks = [
  { name: 'large-light', size: LARGE_PHONE, colorScheme: 'light' },
  { name: 'large-dark', size: LARGE_PHONE, colorScheme: 'dark' },
  { name: 'small-light', size: SMALL_PHONE, colorScheme: 'light' },
  { name: 'small-dark', size: SMALL_PHONE, colorScheme: 'dark' },
  { name: 'largest-text', size: LARGE_PHONE, colorScheme: 'light' },
] as const;

/** A browser has no system text size, so this does to each text what a phone at 200% would. */
async function largestTextStyle(page: Page): Promise<string> {
  await page.evaluate(() => {
    for (const text of document.querySelectorAll<HTMLElement>(
      '[dir="auto"], [dir="auto"] span, input, textarea',
    )) {
      const { fontSize, fontFamily } = getComputedStyle(text);
      const staysSmall = /ionicons/i.test(fontFamily) || text.closest('[aria-label="Main"]');
      if (!staysSmall) text.dataset.size = fontSize;
    }
  });
  return Object.values(typeScale)
    .map(
      ({ fontSize }) =>
        `[data-size="${fontSize}px"] { font-size: ${fontSize * largestTextScale(fontSize)}px !important; line-height: 1.35 !important }`,
    )
    .join('');
}

/** Gives rows that are measured and then placed the time to move. What it returns undoes it. */
async function enlargeText(page: Page): Promise<() => Promise<void>> {
  const tag = await page.addStyleTag({ content: await largestTextStyle(page) });
  await page.waitForTimeout(2 * motion.entrance);
  return () => tag.evaluate((style: Element) => style.remove());
}

async function findAccessFaults(page: Page): Promise<string[]> {
  await page.evaluate(`if (!globalThis.axe) { ${axeSource} }`);
  const { violations } = await page.evaluate(() => axe.run());
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`),
  );
}

/** Saves the screen in each look, and all looks side by side. Gives axe's findings. */
export async function shoot(page: Page, name: string): Promise<string[]> {
  mkdirSync('shots/single', { recursive: true });
  const scale = await page.evaluate(() => devicePixelRatio);
  const faults = new Set<string>();
  const pictures = [];
  let left = 0;

  for (const look of looks) {
    await page.setViewportSize(look.size);
    await page.emulateMedia({ colorScheme: look.colorScheme });
    await page.evaluate(() => document.fonts.ready);
    await page.waitForTimeout(motion.entrance);
    const restoreText = look.name === 'largest-text' ? await enlargeText(page) : undefined;
    const input = await page.screenshot({
      path: `shots/single/${name}-${look.name}.png`,
      style: WITHOUT_PRACTICE_HANDLE,
    });
    await restoreText?.();
    pictures.push({ input, left: Math.round(left * scale), top: 0 });
    left += look.size.width + GAP;
    if (look.name === 'large-light' || look.name === 'small-dark') {
      for (const fault of await findAccessFaults(page)) faults.add(fault);
    }
  }

  const size = { width: Math.ceil(left * scale), height: Math.ceil(LARGE_PHONE.height * scale) };
  await sharp({ create: { ...size, channels: 3, background: '#888888' } })
    .composite(pictures)
    .toFile(`shots/${name}.png`);
  return [...faults];
}
