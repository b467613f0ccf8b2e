/** A browser's back button follows its own history. */
export const onBackButton = (): (() => void) => () => {};
