import { expect, test } from '../support/browser';
import { seeInPanel } from '../support/journeys';

const STEPS = 12;

async function centerOf(control) {
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

const drags = {
  async mouse(page, control, dx, dy) {
    const { x, y } = await centerOf(control);
    await page.mouse.down();
    await page.mouse.move(x + dx, y + dy, { steps: STEPS });
    await page.mouse.up();
  },

  async finger(page, control, dx, dy) {
    const { x, y } = await centerOf(control);
    const devtools = await page.context().newCDPSession(page);
    const touch = (type, ...touchPoints) =>
      devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
    await touch('touchStart', { x, y });
    for (let step = 1; step <= STEPS; step++)
      await touch('touchMove', { x: x + (dx * step) / STEPS, y: y + (dy * step) / STEPS });
    await touch('touchEnd');
  },
};

test.use({ hasTouch: true });

for (const [pointer, drag] of Object.entries(drags)) {
  test(`a ${pointer} drags steps into order and swipes a scan away`, async ({ app, page }) => {
    const steps = page.getByRole('checkbox');
    const scans = page.getByRole('button', { name: /, \w+ confidence$/ });
    await app.open();
    await app.given('givenOnboarded');
    await app.given('givenPro');
    await app.given('givenRoutine');
    await app.given('givenScan', { familyId: 'square', count: 2 });

    await app.tap('Routine');
    await drag(page, app.control('Reorder Wash face'), 0, 130);
    await expect(steps).toContainText(['Moisturize', 'Style hair', 'Wash face']);
    await drag(page, app.control('Reorder Style hair'), 0, -65);
    await expect(steps).toContainText(['Style hair', 'Moisturize', 'Wash face']);
    await app.tap('Moisturize');
    // A tick shows at once, and reaches the widget once it is saved.
    await seeInPanel(app, 'Widget', '1/4');
    await app.open('/routine');
    await expect(steps).toContainText(['Style hair', 'Moisturize', 'Wash face']);
    await expect(app.control('Moisturize')).toBeChecked();

    await app.tap('History');
    await drag(page, scans.first(), -40, 0);
    await drag(page, scans.first(), -150, 0);
    await app.tap('Keep it');
    await expect(scans).toHaveCount(2);
    await drag(page, scans.first(), -150, 0);
    await app.tap('Delete scan');
    await expect(scans).toHaveCount(1);
    await scans.first().click();
    await expect(page).toHaveURL(/\/result\//);
  });
}

test('a half-typed time is refused, and Undo stays in reach of the longest title', async ({
  app,
  page,
}) => {
  const title = 'W'.repeat(60);
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open();
  await app.given('givenOnboarded');
  await app.given('givenPro');
  for (const label of ['Routine', 'Add step', 'Evening']) await app.tap(label);
  await app.control('Title').fill(title);
  await app.control('Time').pressSequentially('1230');
  await app.tap('Save step');
  await expect(app.text(/The time is not complete/)).toBeInViewport();
  await app.control('Time').fill('00:30');
  await app.tap('Save step');
  await app.see('12:30 AM');

  for (const label of [`Edit ${title}`, 'Delete step']) await app.tap(label);
  await expect(app.control('Undo')).toBeInViewport({ ratio: 1 });
});
