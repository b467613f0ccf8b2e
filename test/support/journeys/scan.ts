export async function startFirstScan(app) {
  for (const label of ['Continue', 'Continue', 'Start scan']) await app.tap(label);
}

/** From the open Scan screen to its result. */
export async function finishScan(app) {
  await app.tap('Begin');
  await app.tap('See my result');
}
