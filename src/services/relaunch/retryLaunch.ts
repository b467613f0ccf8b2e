export const retryLaunch = (launch: () => Promise<void>): void => void launch();
