import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { answerLocally } from '@/engine/coach/answer';
import { styleOf } from '@/engine/guidance/catalog';
import { faceOf } from '@/engine/guidance/face';
import { recommendStyles } from '@/engine/guidance/recommend';
import { listExchanges, mergeCoach } from '@/services/database/coachMessages';
import { query } from '@/services/database/connection';
import { selectRows } from '@/services/database/rows';
import { readScan } from '@/services/database/scans';
import { askCoach as askPastTheScreen } from '@/state/coach/ask';
import { deleteConversation, useThread } from '@/state/coach/thread';
import { useRoutine } from '@/state/routine/routine';
import { UNANSWERED } from '@/types/hairProfile';
import { coachMessagesTable } from '@/types/stored/coach';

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

test('an answer shows his own styles and opens them, and follows up across a restart', async () => {
  await openCoach();
  const scanId = await given('givenScan', { familyId: 'round' });
  const { styleIds } = recommendStyles('haircut', faceOf(await readScan(scanId)), UNANSWERED);
  await askCoach('Which haircut suits me?');
  expect(useThread.getState().exchanges[0].answer.styleIds).toEqual(styleIds);

  await restartApp('/coach');
  await askCoach('the second one');
  await askCoach('how do i ask for it');
  const { name } = styleOf(styleIds[1]);
  await see(new RegExp(`Tell your barber: “${name}`));
  fireEvent.press(screen.getAllByLabelText(new RegExp(`^${name}: `))[0]);
  await wait();
  expect(screen).toHavePathname(`/style/${styleIds[1]}`);
});

test('a step that an answer suggests is added with its schedule', async () => {
  await openCoach();
  await askCoach('How often should I exfoliate?');
  await tap('Add step: Exfoliate');
  await see('In your routine');
  expect(useRoutine.getState().steps).toMatchObject([
    { title: 'Exfoliate', schedule: { days: 7 } },
  ]);
});

test('an answer knows his skin and colors, why a tab has no result, and why a scan abstained', async () => {
  await openCoach();
  await given('givenScan', { familyId: 'round' });
  await askCoach('What did my scan say about my skin?');
  await see(/^Shine: /);

  await given('givenScan', { light: 'medium' });
  await askCoach('Why does it say not enough evidence?');
  await see(/has no skin result. This needs a scan with High confidence/);
  await askCoach('Which colors suit me?');
  await see(/undertone, your colors are/);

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
  await see('Call 988');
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

test('an imported conversation falls in among his own by time, once', async () => {
  await openCoach();
  await given('givenMessages', 4);
  const exported = await query((db) => selectRows(db, coachMessagesTable));
  await act(deleteConversation);
  await askCoach('What is a taper?');
  const bringIn = () => query((db) => mergeCoach(db, () => exported));
  await bringIn();
  await bringIn();
  const exchanges = await query((db) => listExchanges(db, 10));
  expect(exchanges.map(({ question }) => question.text)).toEqual([
    'What is a taper?',
    'Practice question 2',
    'Practice question 1',
  ]);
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
