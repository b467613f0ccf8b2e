import type { SecureStorage } from './types';

/** A browser has no keychain. The site's own storage is the nearest thing. */
export const secureStorage: SecureStorage = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
