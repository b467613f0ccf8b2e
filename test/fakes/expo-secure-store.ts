import { keychain } from '../support/keychain';

export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6;

function items() {
  if (keychain.isLocked) throw new Error('User interaction is not allowed.');
  return keychain.items;
}

export const getItemAsync = async (key) => items().get(key) ?? null;
export const setItemAsync = async (key, value) => void items().set(key, value);
export const deleteItemAsync = async (key) => void items().delete(key);
