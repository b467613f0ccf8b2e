import { expect, test } from '../support/browser';

test('before Onboarding, each way out leads to it, and a double tap turns one page', async ({
  app,
  page,
}) => {
  for (const [path, wayOut] of [
    ['/privacy', 'Back'],
    ['/step/new', 'Close'],
    ['/nowhere', 'Go to Home'],
  ]) {
    await app.open(path);
    await app.tap(wayOut);
    await expect(app.control('Page 1 of 3')).toBeVisible();
  }
  await app.control('Continue').dblclick();
  await expect(app.control('Page 2 of 3')).toBeVisible();
  await expect(page).toHaveURL(/onboarding$/);
});

test("the browser's Back closes a sheet, and a closed sheet leaves no step behind", async ({
  app,
  page,
}) => {
  const sheet = page.getByRole('dialog');
  await app.open();
  await app.given('givenOnboarded');
  for (const label of ['Settings', 'Delete all data']) await app.tap(label);
  await expect(page).toHaveURL(/sheet/);
  await page.goBack();
  await expect(sheet).toBeHidden();
  for (const label of ['Delete all data', 'Dismiss']) await app.tap(label);
  await expect(page).toHaveURL(/settings$/);
  await page.goBack();
  await expect(app.control('Home')).toHaveAttribute('aria-selected', 'true');

  for (const label of ['Settings', 'Delete all data']) await app.tap(label);
  await expect(page).toHaveURL(/sheet/);
  await page.reload();
  await expect(app.control('Settings')).toHaveAttribute('aria-selected', 'true');
});

test('a drag scrolls a long routine, and a long title leaves Undo in view', async ({
  app,
  page,
}) => {
  const longTitle = 'W'.repeat(60);
  const titles = [...Array.from({ length: 15 }, (_, index) => `Habit ${index + 1}`), longTitle];
  const rows = page.getByRole('checkbox');
  await app.open();
  await app.given('givenOnboarded');
  await app.given('givenPro');
  const steps = titles.map((title) => ({ title, timeOfDay: 'morning' }));
  await app.given('givenRoutine', { steps: steps.slice(0, 2) });
  for (const label of ['Routine', 'Reorder Habit 2', 'Dismiss', 'Home']) await app.tap(label);
  // Steps are added from another screen.
  await app.given('givenRoutine', { steps: steps.slice(2) });
  await app.tap('Routine');

  await app.control('Reorder Habit 1').hover();
  await expect(app.control(longTitle)).not.toBeInViewport();
  await page.mouse.down();
  const { width, height } = page.viewportSize();
  await page.mouse.move(width - 40, height - 20, { steps: 12 });
  await expect(app.control(longTitle)).toBeInViewport({ ratio: 1 });
  await expect
    .poll(
      async () =>
        (await app.control('Habit 1').boundingBox()).y -
        (await app.control(longTitle).boundingBox()).y,
    )
    .toBeGreaterThan(50);
  await page.mouse.up();
  await expect(rows.last()).toContainText('Habit 1');

  for (const label of ['Reorder Habit 15', 'Move to top']) await app.tap(label);
  await expect(rows.first()).toContainText('Habit 15');

  for (const label of [`Edit ${longTitle}`, 'Delete step']) await app.tap(label);
  await expect(app.control('Undo')).toBeInViewport({ ratio: 1 });
});
