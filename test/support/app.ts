import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { closeDatabase } from '@/services/database/connection';
import { resetStores } from '@/state/createStore';

import { labelPattern } from '../../dev/labelPattern';
import { seed } from '../../dev/seed';
import { device, uninstall } from './device';

export const START_TIME = new Date(2027, 0, 7, 7, 0);

const appStateListeners = new Set();

/** Moves the fake clock on, and lets everything that was waiting finish. */
export const wait = (milliseconds = 0) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Launches the real app, with its real routes. */
export async function openApp(initialUrl = '/') {
  renderRouter('./app', { initialUrl });
  await wait();
}

/** Launches past Onboarding. */
export async function openHome() {
  await seed('givenOnboarded', []);
  await openApp();
}

export async function killApp() {
  cleanup();
  // Drops every timer, and keeps the time.
  jest.useFakeTimers({ now: Date.now() });
  await closeDatabase();
  resetStores();
}

export async function restartApp(initialUrl = '/') {
  await killApp();
  await openApp(initialUrl);
}

export async function uninstallApp() {
  await killApp();
  await AsyncStorage.clear();
  await uninstall();
}

/** Runs one of the functions in dev/seed in the open app, and gives its result. */
export async function given(name, ...args) {
  const result = await act(() => seed(name, args));
  await wait();
  return result;
}

export async function goTo(href) {
  await act(async () => router.navigate(href));
  await wait();
}

/** Taps the control with this label. Of several, it takes the last, which is the one on top. */
export async function tap(label) {
  fireEvent.press((await screen.findAllByLabelText(labelPattern(label))).at(-1));
  await wait();
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await wait();
}

export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
  await wait();
}

export async function see(text) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}

export function dontSee(text) {
  expect(screen.queryAllByText(text)).toHaveLength(0);
}

beforeEach(async () => {
  device.isDiskFull = false;
  await uninstallApp();
  jest.useFakeTimers({ now: START_TIME });
  AppState.currentState = 'active';
  AppState.addEventListener = (_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
});
