import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { query } from '@/services/database/connection';

import { files } from '../../fakes/expo-file-system';
import { dontSee, given, openHome, see, setAppState, tap, wait } from '../../support/app';
import { openRoutine } from '../../support/routine';

const scanRows = () => screen.queryAllByLabelText(/, \w+ confidence$/);
const scanLabels = () =>
  scanRows().map(({ props }) => props.accessibilityLabel.replace(/\s/g, ' '));

test('a free user sees the empty state, then his scan above a locked chart', async () => {
  await openHome();
  await tap('History');
  await see('No scans yet');
  const scanId = await given('givenScan', { familyId: 'square' });
  await see('Your streak');
  dontSee('Current streak');
  await tap('Square, Jan 7, 2027, 7:00 AM, high confidence');
  expect(screen).toHavePathname(`/result/${scanId}`);
});

test('a lapsed user deletes scans without swiping, photos included, after a question', async () => {
  await openRoutine();
  await given('givenScan', { familyId: 'square', daysAgo: 3 });
  await given('givenScan', { light: 'dim' });
  await given('givenLapsed');
  await tap('History');
  expect(scanLabels()).toEqual([
    'Abstained, Jan 7, 2027, 7:00 AM, low confidence',
    'Square, Jan 4, 2027, 7:00 AM, high confidence',
  ]);

  fireEvent(scanRows()[0], 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await tap('Keep it');
  expect(files.size).toBe(6);
  await tap('Edit');
  await tap(/^Delete Abstained, Jan 7/);
  await tap('Delete scan');
  expect(scanLabels()).toEqual(['Square, Jan 4, 2027, 7:00 AM, high confidence']);
  expect(files.size).toBe(3);
});

test('the chart gives both streaks and every day, back to the first', async () => {
  await openRoutine({ done: 4 });
  await given('givenTicks', 20);
  await tap('History');
  expect(screen.getByLabelText('Current streak: 6 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Best streak: 12 days')).toBeOnTheScreen();
  expect(screen.getByLabelText(/January 7: 4 of 4 done.*January 1: 2 of 4 done/)).toBeOnTheScreen();
  await tap('Earlier days');
  await see('Dec 11 – Dec 24, 2026');
  await see('6 days complete');
  expect(screen.getByLabelText('Earlier days')).toBeDisabled();
});

test('opening reads a page of rows through indexes, and scrolling reads the rest', async () => {
  await openHome();
  await given('givenPro');
  await given('givenRoutine');
  await given('givenTicks', 3650);
  await given('givenScan', { count: 20 });
  const db = await query(async (connection) => connection);
  const reads = [jest.spyOn(db, 'getAllAsync'), jest.spyOn(db, 'getFirstAsync')];

  await setAppState('active');
  await tap('Routine');
  await tap('History');
  const rows = await Promise.all(reads[0].mock.results.map(({ value }) => value));
  expect(Math.max(...rows.map(({ length }) => length))).toBeLessThan(20);
  for (const [sql, values] of reads.flatMap(({ mock }) => mock.calls)) {
    const plan = await db.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, values ?? []);
    expect(plan.map(({ detail }) => detail).join()).not.toMatch(/SCAN routine(Days|Logs)/);
  }

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
  await wait();
  expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(20);
});

test('leaving the tab ends Edit', async () => {
  await openHome();
  await given('givenScan');
  for (const label of ['History', 'Edit', 'Home', 'History']) await tap(label);
  expect(screen.queryByLabelText(/^Delete /)).toBeNull();
});
