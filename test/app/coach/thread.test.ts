import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { answerLocally } from '@/engine/coach/answer';
import { query } from '@/services/database/connection';
import { askCoach as askPastTheScreen } from '@/state/coach/ask';
import { useThread } from '@/state/coach/thread';
import { readGuidanceFacts } from '@/state/guidance/coachFacts';

import {
  dontSee,
  given,
  goTo,
  openHome,
  restartApp,
  see,
  tap,
  type,
  wait,
} from '../../support/app';
import { cloud } from '../../support/cloudCoach';
import { askCoach } from '../../support/coach';
import { device } from '../../support/device';
import { openCoach, savedMessages } from './helpers';

const ONE_EXCHANGE = ['user local sent', 'coach local sent'];

const field = () => screen.getByLabelText('Your question');
const loadedQuestions = () => useThread.getState().exchanges.map(({ question }) => question.text);

test('a question is answered on the device, read out, and kept exactly as typed', async () => {
  const question = `How often should I wash my hair? '); DROP TABLE coachMessages; <b>💈</b>`;
  await openCoach();
  await askCoach(question);
  const { answer } = useThread.getState().exchanges[0];
  expect(field()).toHaveDisplayValue('');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(answer.text);
  expect(cloud.requests).toEqual([]);

  await restartApp('/coach');
  await see(question);
  await see(answer.text.split('\n\n')[0]);
  expect(await savedMessages()).toEqual(ONE_EXCHANGE);
});

test('a suggestion asks once on a double tap, offers more, and leaves his draft alone', async () => {
  await openCoach();
  await type('Your question', 'Half a thought');
  const starter = screen.getByLabelText('Which haircut suits me?');
  fireEvent.press(starter);
  fireEvent.press(starter);
  await wait();
  const [followUp] = answerLocally('Which haircut suits me?', {}).followUps;
  await tap(followUp);
  expect(loadedQuestions()).toEqual([followUp, 'Which haircut suits me?']);
  expect(field()).toHaveDisplayValue('Half a thought');
});

test('an answer draws on his scan and links to it, or to scanning when he has none', async () => {
  await openCoach();
  await askCoach('What is my face shape?');
  await see('Start a scan');

  const scanId = await given('givenScan', { familyId: 'diamond' });
  await askCoach('Which beard suits me?');
  await see(/diamond/i);
  await tap('See your beard styles');
  expect(screen).toHavePathnameWithParams(`/result/${scanId}?tab=beard`);
});

test('an answer names his own styles and colors, and why his last scan abstained', async () => {
  await openCoach();
  await given('givenScan', { familyId: 'round' });
  const { haircuts, palette } = await readGuidanceFacts();
  await askCoach('Which haircut suits me?');
  await see(new RegExp(haircuts[0], 'i'));
  await askCoach('Which colors suit me?');
  await see(new RegExp(palette.bestColors[0], 'i'));

  await given('givenScan', { light: 'dim' });
  const question = 'Why did my scan abstain?';
  await askCoach(question);
  expect(useThread.getState().exchanges[0].answer.text).not.toBe(
    answerLocally(question, {}).answer,
  );
});

test('the counter appears near 500 characters, and a longer question is kept but not sent', async () => {
  await openCoach();
  await type('Your question', 'a'.repeat(399));
  dontSee(/\/500/);
  await askCoach('💈'.repeat(501));
  await see(/has 501 characters/);
  expect(field()).toHaveDisplayValue('💈'.repeat(501));
  expect(await savedMessages()).toEqual([]);

  await type('Your question', '💈'.repeat(500));
  await see('500/500');
  fireEvent(field(), 'submitEditing');
  await wait();
  expect(await savedMessages()).toEqual(ONE_EXCHANGE);
});

test('on a full disk he still gets his answer, and is told that it was not saved', async () => {
  await openCoach();
  device.isDiskFull = true;
  await askCoach('I want to kill myself');
  await see(/988/);
  await see(/could not be saved. This device is out of storage/);
});

test('a conversation of thousands is read a page at a time, in order', async () => {
  await openCoach();
  await given('givenMessages', 4000);
  await see('Practice question 2000');
  expect(loadedQuestions()).toHaveLength(20);

  await askCoach('What is a taper?');
  fireEvent(screen.getByLabelText('Conversation'), 'endReached');
  await wait();
  const earlier = Array.from({ length: 40 }, (_, index) => `Practice question ${2000 - index}`);
  expect(loadedQuestions()).toEqual(['What is a taper?', ...earlier]);
});

test('messages that cannot be read are offered again', async () => {
  await openHome();
  await given('givenPro');
  await query((db) => db.execAsync('ALTER TABLE coachMessages RENAME TO unreadable'));
  await tap('Coach');
  await see(/Your messages could not be opened/);
  await query((db) => db.execAsync('ALTER TABLE unreadable RENAME TO coachMessages'));
  await tap('Try again');
  await see('Try asking');
});

test('a free user finds it locked, a lapsed one can only read, and neither can ask', async () => {
  await openHome();
  await goTo('/coach');
  await see('Unlock with Pro');
  await act(() => askPastTheScreen('What is a fade?'));

  await given('givenPro');
  await askCoach('What is a taper?');
  await given('givenLapsed');
  await see('What is a taper?');
  await see('Renew Pro');
  dontSee('Ask next');
  expect(screen.queryByLabelText('Your question')).toBeNull();
  await act(() => askPastTheScreen('What is a fade?'));
  expect(await savedMessages()).toEqual(ONE_EXCHANGE);
});

test('the conversation is deleted from Settings, after asking', async () => {
  await openCoach();
  await askCoach('What is a taper?');
  await tap('Settings');
  await tap('Delete conversation');
  await tap('Keep it');
  expect(await savedMessages()).toEqual(ONE_EXCHANGE);

  await tap('Delete conversation');
  await tap('Delete');
  await tap('Coach');
  await see('Try asking');
  expect(await savedMessages()).toEqual([]);
});
