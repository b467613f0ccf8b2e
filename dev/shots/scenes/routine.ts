import type { Scene } from '../shoot';

const LONG_TITLE = 'Trim the neckline and tidy the cheek line with the clippers';

export const scene: Scene = async (app, shoot) => {
  await app.given('givenOnboarded');
  await app.tap('Routine');
  await shoot('locked');
  await app.given('givenPro');
  await shoot('empty');

  await app.tap('Add step');
  await shoot('new-step');
  await app.control('Time').fill('25:00');
  await app.tap('Save step');
  await shoot('refused');
  await app.tap('Cancel');
  await shoot('discard');
  await app.tap('Discard');

  await app.given('givenRoutine', { done: 1 });
  await app.given('givenTicks', 20);
  await shoot('today');
  await app.tap('Start routine');
  await shoot('run');
  await app.tap('Done');
  await app.see('Step 2 of 2');
  await app.tap('Done');
  await shoot('run-over');
  await app.tap('Do the rest now');
  await app.tap('Done');
  await shoot('run-complete');
  await app.tap('Back to Routine');
  await shoot('complete');

  await app.given('givenRoutine', {
    steps: [
      { title: LONG_TITLE, timeOfDay: 'any', reminderTime: '12:15' },
      { title: 'Exfoliate', active: false },
    ],
  });
  await app.scrollTo('Exfoliate');
  await shoot('below');
  await app.tap('Reorder Wash face');
  await shoot('move');
  await app.tap('Move down');
  await app.tap('Edit Wash face');
  await shoot('edit-step');
  await app.tap('Delete step');
  await shoot('undo');
  await app.tap('Home');
  await app.scrollTo('Today’s routine');
  await shoot('home');

  await app.given('givenReminders');
  await app.tap('Settings');
  await app.scrollTo('Daily reminder time');
  await shoot('reminders');
  await app.tap('Daily reminder time');
  await shoot('reminder-time');
  await app.tap('Dismiss');
  await app.tap('Practice controls');
  await app.tap('Reminders');
  await shoot('practice-reminders');
  await app.tap('Allow notifications');
  await app.tap('Dismiss');
  await app.tap('Reminders');
  await app.tap('Reminders');
  await shoot('reminders-denied');

  await app.given('givenLapsed');
  await app.tap('Routine');
  await app.scrollTo(/Your routine is kept/);
  await shoot('lapsed');
};
