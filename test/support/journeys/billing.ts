export async function asProUser(app) {
  await app.given('givenPro', 'lifetime');
  await app.given('givenOnboarded');
}

/** From the open paywall to the store's answer. */
export async function buy(app, plan) {
  await app.tap(new RegExp(`^${plan},`));
  await app.tap(new RegExp(`^Buy ${plan}`));
  await app.tap('Confirm purchase');
}
