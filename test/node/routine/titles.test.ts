import { findTitleFault } from '@/engine/routine/steps';
import { tidyLine } from '@/engine/typedText';

test.each([
  ['  Wash   face ', 'Wash face'],
  ['Wash\u00A0face\r\n', 'Wash face'],
  ['\uFEFFWash\tface\u200B', 'Wash face'],
  ['Wash\0face', 'Wash face'],
  ['Cre\u0300me', 'Crème'],
  ['🧔‍♂️ “Dad’s” oil', '🧔‍♂️ “Dad’s” oil'],
])('the title %j is saved as %j', (typed, saved) => {
  expect(findTitleFault(typed)).toBeNull();
  expect(tidyLine(typed)).toBe(saved);
});

test.each(['', '   ', '\n', '\u200B\u200D', '\u3164'])('the title %j is blank', (typed) => {
  expect(findTitleFault(typed)).toMatch('Give this step a title');
});

test.each(['a', '🪒', '髭'])('a title holds 60 of %s, and not 61', (character) => {
  expect(findTitleFault(` ${character.repeat(60)} `)).toBeNull();
  expect(findTitleFault(character.repeat(61))).toMatch('61 characters');
});
