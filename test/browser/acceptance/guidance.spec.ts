import { expect, test } from '../../support/browser';
import { asProUser } from '../../support/journeys';

test.beforeEach(({ app }) => app.open());

test('5. a Medium scan shows Haircut and Beard, and not enough evidence for the rest', async ({
  app,
}) => {
  await asProUser(app);
  await app.given('givenScan', { light: 'medium' });
  await app.tap('View result');
  const refusal = app.text('Not enough evidence in this scan.');
  for (const [tab, style] of [
    ['Haircut', /^Low taper:/],
    ['Beard', /^Short boxed beard:/],
  ]) {
    await app.tap(tab);
    await expect(app.control(style)).toBeVisible();
    await expect(refusal).toBeHidden();
  }
  for (const tab of ['Skin appearance', 'Colors']) {
    await app.tap(tab);
    await expect(app.control(tab)).toHaveAttribute('aria-selected', 'true');
    await expect(refusal).toBeVisible();
  }
});
