import { expect, test } from '../support/browser';

test('the keyboard alone works tabs, steps, sheets, links and the thread', async ({
  app,
  page,
}) => {
  const press = (key) => page.keyboard.press(key);
  async function tabTo(label) {
    const control = app.control(label);
    await control.waitFor();
    for (let stops = 0; stops < 60; stops++) {
      if (await control.evaluate((element) => element.matches(':focus'))) break;
      await press('Tab');
      expect(await page.locator('[aria-hidden="true"] :focus').count()).toBe(0);
    }
    await expect(control).toBeFocused();
  }
  await app.open();
  await app.given('givenOnboarded');
  await app.given('givenPro');
  await app.given('givenRoutine');

  await tabTo('Home');
  await press('ArrowRight');
  await press('Space');
  await tabTo('Moisturize');
  await press('Space');
  await expect(app.control('Moisturize')).toBeChecked();
  await press('Enter');
  await expect(app.control('Moisturize')).not.toBeChecked();

  await tabTo('Edit Moisturize');
  await press('Enter');
  await tabTo('Edit step');
  await press('Enter');
  await tabTo('Cancel');
  await press('Enter');
  await expect(app.control('Edit Moisturize')).toBeFocused();

  await tabTo('Coach');
  await press('Enter');
  await tabTo('Cloud');
  await press('Space');
  await tabTo('Not now');
  await press('Escape');
  await expect(app.control('Cloud')).toBeFocused();

  await page.setViewportSize({ width: 320, height: 400 });
  await tabTo('What is a simple skin care routine?');
  await press('Enter');
  await tabTo('Conversation');
  await press('End');
  await expect(page.getByRole('log').getByRole('button').last()).toBeInViewport();
  await press('Home');
  await expect(app.text('What is a simple skin care routine?')).toBeInViewport();

  await app.given('givenLapsed');
  await tabTo('Renew Pro');
  await press('Enter');
  await tabTo(/^Buy /);
  await press('Enter');
  await tabTo('Confirm purchase');
  await press('Escape');
  await expect(app.control(/^Buy /)).toBeFocused();
  await tabTo('Terms');
  await press('Enter');
  await app.see('Terms of use');
});
