export async function askCoach(app, question) {
  await app.tap('Coach');
  await app.control('Your question').fill(question);
  await app.tap('Send');
}
