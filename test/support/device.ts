/** The state of the pretend phone that the fakes share. */
export const device = { isDiskFull: false };

const wipes = [];

/** Registers what a fake forgets when the app is uninstalled, as it is before each test. */
export function onUninstall(wipe) {
  wipes.push(wipe);
}

export async function uninstall() {
  for (const wipe of wipes) await wipe();
}
