import type { Scene } from '../shoot';

export const scene: Scene = async (app, shoot) => {
  await app.given('givenOnboarded');
  await app.given('givenPro');
  await app.given('givenRoutine', {
    steps: [{ title: 'Shave', schedule: { kind: 'interval', days: 2 } }],
  });
  await app.given('givenTicks', 5);
  await app.tap('Routine');
  await shoot('day-off');
  await app.tap('History');
  await shoot('history');
  await app.tap('Practice controls');
  await app.tap('Widget');
  await shoot('widget');
  await app.tap('Dismiss');
  await app.tap('Routine');
  await app.tap('Edit Shave');
  await app.tap('Pause this step');
  await shoot('paused');
};
