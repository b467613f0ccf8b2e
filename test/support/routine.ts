import { fireEvent, screen } from '@testing-library/react-native';

import { given, openHome, tap, type, wait } from './app';

/** Opens Routine as a Pro user, with `givenRoutine`'s steps if options for it are given. */
export async function openRoutine(routine, plan = 'lifetime') {
  await openHome();
  await given('givenPro', plan);
  if (routine) await given('givenRoutine', routine);
  await tap('Routine');
}

/** Opens a PickerField and turns the phone's picker to a time (HH:mm) or a date (YYYY-MM-DD). */
export async function pick(label, value) {
  await tap(label);
  const timestamp = Date.parse(value.includes(':') ? `2000-01-01T${value}Z` : value);
  fireEvent(screen.getByTestId('picker'), 'change', { nativeEvent: { timestamp, utcOffset: 0 } });
  await wait();
}

/** Writes a step in the editor, as he would. */
export async function writeStep(title, { when = 'Morning', time } = {}) {
  await tap('Add step');
  await type('Title', title);
  await tap(when);
  if (time) await pick('Time', time);
  await tap('Save step');
}

/** Chooses one of the things under a step's three dots. */
export async function onStep(title, action) {
  await tap(`Edit ${title}`);
  await tap(action);
}

/** The checklist from top to bottom, with "✓ " before each checked step. */
export const checklist = () =>
  screen
    .queryAllByRole('checkbox')
    .map(({ props }) => (props.accessibilityState.checked ? '✓ ' : '') + props.accessibilityLabel);
