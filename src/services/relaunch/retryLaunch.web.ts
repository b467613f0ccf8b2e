/** SQLite's worker does not recover from a failed start, so the page starts over. */
export const retryLaunch = (): void => window.location.reload();
