/** Steps that several browser tests take, as a user would. */

export async function startFirstScan(app) {
  for (const label of ['Continue', 'Continue', 'Start scan']) await app.tap(label);
}

/** From the open Scan screen to its result. */
export async function finishScan(app) {
  await app.tap('Begin');
  await app.tap('See my result');
}

/** From the open paywall to the store's answer. */
export async function buy(app, plan) {
  await app.tap(new RegExp(`^${plan},`));
  await app.tap(new RegExp(`^Buy ${plan}`));
  await app.tap('Confirm purchase');
}

export async function inPanel(app, ...labels) {
  for (const label of ['Practice controls', ...labels, 'Dismiss']) await app.tap(label);
}

export async function seeInPanel(app, panel, text) {
  await app.tap('Practice controls');
  await app.tap(panel);
  await app.page.getByRole('dialog').getByText(text).first().waitFor();
  await app.tap('Dismiss');
}

export async function addStep(app, title, time) {
  await app.tap('Routine');
  await app.tap('Add step');
  await app.control('Title').fill(title);
  await app.tap('Morning');
  await app.control('Time').fill(time);
  await app.tap('Save step');
  await app.control(`Edit ${title}`).waitFor();
}

export async function askCoach(app, question) {
  await app.tap('Coach');
  await app.control('Your question').fill(question);
  await app.tap('Send');
}

export async function deleteAll(app) {
  await app.tap('Settings');
  await app.tap('Delete all data');
  await app.control('Type DELETE to confirm').fill('DELETE');
  await app.tap('Delete everything');
  await app.see('Know what to ask for in the chair');
}
