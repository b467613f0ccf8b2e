import type { Scene } from '../shoot';

export const scene: Scene = async (app, shoot) => {
  await app.given('givenOnboarded');
  await app.tap('Settings');
  await shoot('free');
};
