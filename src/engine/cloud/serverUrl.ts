export const LOOPBACK_URL = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$)/i;

/** True when a question sent there is encrypted, or never leaves the device. */
export const isSafeServerUrl = (url: string): boolean =>
  /^https:\/\/[^\s/]/i.test(url) || LOOPBACK_URL.test(url);
