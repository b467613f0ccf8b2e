import { screen } from '@testing-library/react-native';

import { given, openHome, tap, type } from './app';

/** Opens Routine as a Pro user, with `givenRoutine`'s steps if options for it are given. */
export async function openRoutine(routine, plan = 'lifetime') {
  await openHome();
  await given('givenPro', plan);
  if (routine) await given('givenRoutine', routine);
  await tap('Routine');
}

/** Writes a step in the editor, as he would. */
export async function writeStep(title, { when = 'Morning', time = '' } = {}) {
  await tap('Add step');
  await type('Title', title);
  await tap(when);
  await type('Time', time);
  await tap('Save step');
}

/** The checklist from top to bottom, with "✓ " before each checked step. */
export const checklist = () =>
  screen
    .queryAllByRole('checkbox')
    .map(({ props }) => (props.accessibilityState.checked ? '✓ ' : '') + props.accessibilityLabel);
