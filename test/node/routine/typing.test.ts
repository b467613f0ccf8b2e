import { formatTime, parseTime } from '@/engine/routine/clockTime';
import { draftOf, draftTime } from '@/engine/routine/draft';
import { findTitleFault, tidyTitle } from '@/engine/routine/steps';

const spellings = {
  '07:30': [
    '7:30',
    '07:30',
    '0730',
    '730',
    '7.30',
    '7,30',
    '7;30',
    '7 30',
    '7h30',
    '7 : 30',
    ' 7:30\n',
    '7:30am',
    '7:30 A.M.',
    '730a',
    '7:30\u202FAM',
    '\u200E7:30',
    '７：３０',
    '07:30:00',
    '0730 hrs',
  ],
  '19:30': [
    '7:30 pm',
    '7:30PM',
    '7.30 p.m.',
    '730p',
    '19:30',
    '1930',
    '19.30',
    '19h30',
    '19:30 pm',
    '７：３０ ＰＭ',
  ],
  '07:00': ['7', '07', '7am', '7 AM', '7h', '7 o’clock', "7 o'clock"],
  '00:00': ['12am', '12:00 AM', '0:00', '0000', '24:00', 'Midnight', '12 midnight'],
  '12:00': ['12', '12pm', '1200', 'noon', '12 noon'],
  '00:15': ['12:15 am', '0:15', '0015'],
};

test.each(Object.entries(spellings))('%s is understood however it is typed', (time, typed) => {
  expect(typed.filter((text) => parseTime(text) !== time)).toEqual([]);
});

test('what is not a time is never guessed at', () => {
  const typed = [
    '',
    ' ',
    '25:00',
    '24:30',
    '7:60',
    '7:3',
    '7.5',
    '73',
    '7:300',
    '12345',
    '19:30 am',
    '0:30 pm',
    '-7:30',
    '7-8',
    'soon',
    'constructor',
    '7:30 xm',
  ];
  expect(typed.filter((text) => parseTime(text) !== null)).toEqual([]);
});

test('every time comes back unchanged from the editor, on either clock', () => {
  const times = Array.from({ length: 1440 }, (_, minute) =>
    new Date(minute * 60_000).toISOString().slice(11, 16),
  );
  for (const uses24Hours of [true, false]) {
    const reread = times.map((reminderTime) =>
      draftTime(draftOf({ timeOfDay: 'evening', reminderTime }, uses24Hours), uses24Hours),
    );
    expect(reread).toEqual(times);
  }
  expect(['00:05', '12:00', '19:30'].map((time) => formatTime(time, false))).toEqual([
    '12:05 AM',
    '12:00 PM',
    '7:30 PM',
  ]);
});

test.each([
  ['9:30', 'evening', false, '21:30'],
  ['9:30', 'morning', false, '09:30'],
  ['9:30', 'evening', true, '09:30'],
  ['09:30', 'evening', false, '09:30'],
  ['9:30 am', 'evening', false, '09:30'],
])('"%s" for the %s, 24-hour clock %s, is %s', (time, timeOfDay, uses24Hours, expected) => {
  expect(draftTime({ time, timeOfDay }, uses24Hours)).toBe(expected);
});

test.each([
  ['  Wash   face ', 'Wash face'],
  ['Wash\u00A0face\r\n', 'Wash face'],
  ['\uFEFFWash\tface\u200B', 'Wash face'],
  ['Wash\0face', 'Wash face'],
  ['Cre\u0300me', 'Crème'],
  ['🧔‍♂️ “Dad’s” oil', '🧔‍♂️ “Dad’s” oil'],
])('the title %j is saved as %j', (typed, saved) => {
  expect(findTitleFault(typed)).toBeNull();
  expect(tidyTitle(typed)).toBe(saved);
});

test.each(['', '   ', '\n', '\u200B\u200D', '\u3164'])('the title %j is blank', (typed) => {
  expect(findTitleFault(typed)).toMatch('Give this step a title');
});

test.each(['a', '🪒', '髭'])('a title holds 60 of %s, and not 61', (character) => {
  expect(findTitleFault(` ${character.repeat(60)} `)).toBeNull();
  expect(findTitleFault(character.repeat(61))).toMatch('61 characters');
});
