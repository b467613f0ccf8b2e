export async function inPanel(app, ...labels) {
  for (const label of ['Practice controls', ...labels, 'Dismiss']) await app.tap(label);
}

export async function seeInPanel(app, panel, text) {
  await app.tap('Practice controls');
  await app.tap(panel);
  await app.page.getByRole('dialog').getByText(text).first().waitFor();
  await app.tap('Dismiss');
}
