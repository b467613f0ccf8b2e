import type { Scene } from '../shoot';

const LONG_TITLE = 'Trim the neckline and tidy the cheek line with the clippers';
const UNBROKEN_TITLE = 'W'.repeat(60);

export const scene: Scene = async (app, shoot) => {
  // What a run holds depends on the hour.
  await app.given('givenMorning');
  await app.given('givenOnboarded');
  await app.tap('Routine');
  await shoot('locked');
  await app.given('givenPro');
  await shoot('empty');

  await app.tap('Add step');
  await shoot('new-step');
  await app.tap('Set days');
  await app.control('Time').pressSequentially('07');
  await app.tap('Save step');
  await shoot('refused');
  await app.tap('Cancel');
  await shoot('discard');
  await app.tap('Discard');

  await app.given('givenRoutine', { done: 1 });
  await app.given('givenRoutine', {
    steps: [
      { title: 'Shave', reminderTime: '07:45', schedule: { kind: 'interval', days: 3 } },
      { title: 'Trim beard', timeOfDay: 'any', schedule: { kind: 'interval', days: 12 } },
    ],
  });
  await app.given('givenTicks', 20);
  await shoot('today');
  await app.tap(/: 3 of 6 done$/);
  await shoot('correct-day');
  await app.tap('Dismiss');
  await app.tap('Start routine');
  await shoot('run');
  await app.tap('Done');
  await app.see('Step 2 of 2');
  await app.tap('Skip today');
  await shoot('run-over');
  await app.tap('Do the rest now');
  await app.tap('Done');
  await shoot('run-complete');
  await app.tap('Back to Routine');
  await shoot('complete');

  await app.given('givenDaysPassed', 1);
  await app.given('givenRoutine', {
    steps: [
      { title: LONG_TITLE, timeOfDay: 'any', reminderTime: '12:15' },
      { title: UNBROKEN_TITLE, timeOfDay: 'any' },
      { title: 'Exfoliate', active: false },
    ],
  });
  await app.scrollTo('Any time');
  await shoot('below');
  await app.tap('Reorder Wash face');
  await shoot('move');
  await app.tap('Move down');
  await app.tap('Edit Shave');
  await shoot('step-actions');
  await app.tap('Edit step');
  await shoot('edit-step');
  await app.tap('Cancel');
  await app.tap(`Edit ${UNBROKEN_TITLE}`);
  await app.tap('Delete step');
  await app.see('Undo');
  await shoot('undo');
  await app.tap('Home');
  await app.scrollTo('Today’s routine');
  await shoot('home');

  await app.given('givenReminders');
  await app.tap('Settings');
  await app.scrollTo(/^Your routine$/);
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
