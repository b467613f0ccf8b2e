import { expect, test } from '../support/browser';
import { seeInPanel } from '../support/journeys';

const STEPS = 12;

async function centerOf(control) {
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

const pointers = {
  mouse: async ({ mouse }) => ({
    press: () => mouse.down(),
    move: (x, y) => mouse.move(x, y),
    lift: () => mouse.up(),
  }),

  async finger(page) {
    const devtools = await page.context().newCDPSession(page);
    const touch = (type, ...touchPoints) =>
      devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
    return {
      press: (x, y) => touch('touchStart', { x, y }),
      move: (x, y) => touch('touchMove', { x, y }),
      lift: () => touch('touchEnd'),
    };
  },
};

/** As a hand does, it lets go only once the row that it passes has made way. */
async function drag(pointer, control, dx, dy, passed?) {
  const { x, y } = await centerOf(control);
  const before = await passed?.boundingBox();
  await pointer.press(x, y);
  for (let step = 1; step <= STEPS; step++)
    await pointer.move(x + (dx * step) / STEPS, y + (dy * step) / STEPS);
  let tremor = 1;
  if (passed)
    await expect(async () => {
      await pointer.move(x + dx, y + dy + (tremor *= -1));
      expect((await passed.boundingBox()).y).not.toBe(before.y);
    }).toPass({ intervals: [50], timeout: 30_000 });
  await pointer.lift();
}

test.use({ hasTouch: true });

for (const [name, pointerFor] of Object.entries(pointers)) {
  test(`a ${name} drags steps into order and swipes a scan away`, async ({ app, page }) => {
    const pointer = await pointerFor(page);
    const steps = page.getByRole('checkbox');
    const scans = page.getByRole('button', { name: /, \w+ confidence$/ });
    await app.open();
    await app.given('givenOnboarded');
    await app.given('givenPro');
    await app.given('givenRoutine');
    await app.given('givenScan', { familyId: 'square', count: 2 });

    await app.tap('Routine');
    // Sortables takes no drag until it has placed its rows, a tenth of a second after they show.
    await expect(
      page.locator('[style*="position: absolute"] [aria-label="Reorder Wash face"]'),
    ).toBeVisible();
    await drag(pointer, app.control('Reorder Wash face'), 0, 130, app.control('Style hair'));
    await expect(steps).toContainText(['Moisturize', 'Style hair', 'Wash face']);
    await drag(pointer, app.control('Reorder Style hair'), 0, -65, app.control('Moisturize'));
    await expect(steps).toContainText(['Style hair', 'Moisturize', 'Wash face']);
    await app.tap('Moisturize');
    // A tick shows at once, and reaches the widget once it is saved.
    await seeInPanel(app, 'Widget', '1/4');
    await app.open('/routine');
    await expect(steps).toContainText(['Style hair', 'Moisturize', 'Wash face']);
    await expect(app.control('Moisturize')).toBeChecked();

    await app.tap('History');
    await drag(pointer, scans.first(), -40, 0);
    await drag(pointer, scans.first(), -150, 0);
    await app.tap('Keep it');
    await expect(scans).toHaveCount(2);
    await drag(pointer, scans.first(), -150, 0);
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
