import { confirmsDeletion } from '@/engine/deleteConfirmation';
import { describeFailure, Refusal } from '@/engine/failure';

test.each([
  'DELETE',
  'delete',
  ' Delete ',
  'DELETE.',
  '“DELETE”',
  'ＤＥＬＥＴＥ',
  'DELETE\u00a0\n',
])('%j confirms Delete all', (typed) => {
  expect(confirmsDeletion(typed)).toBe(true);
});

test.each(['', 'DELET', 'DELETED', 'do not delete', 'delete?', '🗑️'])(
  '%j does not confirm it',
  (typed) => {
    expect(confirmsDeletion(typed)).toBe(false);
  },
);

test.each([
  'Error code 13: database or disk is full',
  'write failed: ENOSPC (No space left on device)',
  'The file couldn’t be saved because there isn’t enough space.',
  'QuotaExceededError',
])('"%s" is explained as a full disk', (message) => {
  expect(describeFailure(new Error(message))).toMatch(/out of storage/);
});

test('only a refusal shows its own message', () => {
  expect(describeFailure(new Refusal('Too long.'))).toBe('Too long.');
  expect(describeFailure(new Error('near "x": syntax error'))).toBe('Please try again.');
});
