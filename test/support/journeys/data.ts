export async function deleteAll(app) {
  await app.tap('Settings');
  await app.tap('Delete all data');
  await app.control('Type DELETE to confirm').fill('DELETE');
  await app.tap('Delete everything');
  await app.see('Know what to ask for in the chair');
}
