import type { Scene } from '../shoot';

const LONG_TITLE = 'Work a pea of matte clay through damp hair, back to front';

export const scene: Scene = async (app, shoot) => {
  await app.given('givenOnboarded');
  await app.tap('Practice controls');
  await app.tap('Widget');
  await shoot('free');

  await app.given('givenPro');
  await app.see('No steps yet');
  await shoot('empty');

  await app.given('givenRoutine', { steps: [{ title: 'Wash face' }, { title: 'Shave' }], done: 2 });
  await app.see('All done');
  await shoot('done');

  await app.given('givenRoutine', {
    steps: [{ title: LONG_TITLE, reminderTime: '10:45' }, { title: 'Apply beard oil' }],
  });
  await app.given('givenMorning');
  await app.given('givenRun');
  await app.see(/^Then: /);
  await shoot('running');

  await app.given('givenLapsed');
  await app.see('On pause');
  await shoot('lapsed');
};
