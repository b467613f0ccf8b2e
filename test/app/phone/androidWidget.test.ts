import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry, NativeModules, Platform } from 'react-native';

import { schemes } from '@/constants/theme';
import { lockedSnapshot, routineSnapshot } from '@/engine/widget/snapshot';

import { uninstall } from '../../support/device';
import { system } from '../../support/nativeModules';
import { on, routineOf, step } from '../../support/routines';

const SMALL = { widgetName: 'Routine', widgetId: 1, width: 160, height: 180 };
const WIDE = { ...SMALL, widgetId: 2, width: 340 };
const steps = [step('Wash face'), step('<b>Shave</b>', { schedule: on(4, 6) })];
const routine = routineOf(steps, ['Wash face']);

// The library's own JavaScript runs. Only its native half, which would draw the tree, is replaced.
const drawn = new Map();
let widget;
let runTask;

beforeAll(async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  NativeModules.AndroidWidget = {
    getWidgetInfo: async (name) => [SMALL, WIDE].filter(({ widgetName }) => widgetName === name),
    drawWidgetById: (trees, _name, id) => drawn.set(id, trees),
  };
  AppRegistry.registerHeadlessTask = (_name, provide) => (runTask = provide());
  ({ widget } = await import('@/services/widget/widget.android'));
  (await import('@/services/widget/widgetTask.android')).registerWidgetTask();
});

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-07T07:00Z') });
  drawn.clear();
  await AsyncStorage.clear();
  await uninstall();
});

const textsIn = ({ props, children = [] }) => [props.text ?? [], ...children.map(textsIn)].flat();
const textsOn = ({ widgetId }) => textsIn(drawn.get(widgetId).light);

async function show(snapshot) {
  await widget.show(snapshot);
  await jest.advanceTimersByTimeAsync(0);
}

test('each widget is drawn for its size, light and dark, and opens the routine', async () => {
  await show(routineSnapshot(routine, null));
  const progress = ['TODAY', '1/2', '<b>Shave</b>', 'Up next'];
  expect(textsOn(SMALL)).toEqual(progress);
  expect(textsOn(WIDE)).toEqual([...progress, 'Wash face', '<b>Shave</b>']);
  for (const scheme of ['light', 'dark']) {
    expect(drawn.get(SMALL.widgetId)[scheme].props).toMatchObject({
      backgroundGradient: { from: schemes[scheme].heroTop },
      clickActionData: { uri: 'chairnote:///routine' },
      accessibilityLabel: expect.stringContaining('1 of 2 done'),
    });
  }
});

test('with the app closed, alarms redraw it at 4:00 for a week, and when the plan ends', async () => {
  await show(routineSnapshot(routine, new Date('2027-02-01T09:00Z')));
  for (const [moment, text] of [
    ['01-08T04', '0/1'],
    ['01-09T04', '0/2'],
    ['01-10T04', '0/1'],
    ['01-14T04', '0/2'],
    ['01-15T04', 'Open Chairnote to see what is due.'],
    ['02-01T09', 'On pause'],
  ]) {
    expect(system.widgetAlarm).toBe(Date.parse(`2027-${moment}:00Z`));
    // As after a restart of the phone.
    system.launcherMayRead = false;
    jest.setSystemTime(system.widgetAlarm);
    await runTask({ ...SMALL, widgetAction: 'WIDGET_UPDATE' });
    expect(textsOn(SMALL)).toContain(text);
    expect(system.launcherMayRead).toBe(true);
  }
});

test('before the first launch and after clearing, it asks him to open the app', async () => {
  await runTask({ ...WIDE, widgetAction: 'WIDGET_ADDED' });
  const blank = ['CHAIRNOTE', 'Your routine', 'Open Chairnote to begin.'];
  expect(textsOn(WIDE)).toEqual(blank);

  await show(lockedSnapshot('lapsed'));
  await widget.clear();
  await jest.advanceTimersByTimeAsync(0);
  expect(textsOn(WIDE)).toEqual(blank);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
