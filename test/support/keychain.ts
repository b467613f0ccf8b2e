/** The pretend phone's Keychain. Like the real one, it outlives an uninstall. */
export const keychain = { items: new Map(), isLocked: false };
