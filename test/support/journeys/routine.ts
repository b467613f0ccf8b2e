export async function addStep(app, title, time) {
  await app.tap('Routine');
  await app.tap('Add step');
  await app.control('Title').fill(title);
  await app.tap('Morning');
  await app.control('Time').fill(time);
  await app.tap('Save step');
  await app.control(`Edit ${title}`).waitFor();
}
