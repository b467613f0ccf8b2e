import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';

import { DRAWINGS } from './drawings';
import { nativeModules } from './nativeModules';

Object.assign(globalThis.expo.modules, nativeModules);

// Each file in test/fakes stands in for the library that it is named after.
const fakes = join(__dirname, '../fakes');
for (const file of readdirSync(fakes)) {
  jest.doMock(parse(file).name, () => jest.requireActual(join(fakes, file)));
}

// The router's testing library swaps Reanimated for this entry.
jest.mock('react-native-reanimated/mock', () =>
  jest.requireActual('../fakes/react-native-reanimated'),
);
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('../fakes/react-native-gesture-handler'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => ({
  ...jest.requireActual('react-native-keyboard-controller/jest'),
  // The library's mock is a plain View, which a test cannot tell from any other.
  KeyboardAvoidingView: 'KeyboardAvoidingView',
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// Drawings are slow under Jest and decide nothing. test/app/phone/screens.test.ts has the real ones.
for (const name of DRAWINGS)
  jest.doMock(`@/components/drawings/${name}`, () => ({ [name]: () => null }));

// React records a stack for every element, and Jest would make each one 100 frames deep.
Error.stackTraceLimit = 8;
