/** The state of the pretend phone that the fakes share. */
export const device = { isDiskFull: false, writesBeforeKill: Infinity };

/** The fakes call this before each write. Once the app is killed, none of its writes arrives. */
export function beforeWrite() {
  if (--device.writesBeforeKill < 0) throw new Error('The app was killed.');
}

const wipes = [];

/** Registers what a fake forgets when the app is uninstalled, as it is before each test. */
export function onUninstall(wipe) {
  wipes.push(wipe);
}

export async function uninstall() {
  device.writesBeforeKill = Infinity;
  for (const wipe of wipes) await wipe();
}
