// Imported first, this lets the real billing state and the practice store run without React Native.
const mockStorage = new Map();

jest.mock('react-native', () => ({ AppState: { addEventListener: () => ({ remove() {} }) } }));
jest.mock('expo-sqlite', () => jest.requireActual('../../fakes/expo-sqlite'));
jest.mock('@/services/chosen', () => ({ services: {} }));
// The library's own mock records every call, which ten thousand sequences cannot afford.
jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key) => mockStorage.get(key) ?? null,
  setItem: async (key, value) => void mockStorage.set(key, value),
}));
