import { AppDriver } from '../../appDriver';
import type { Scene } from '../shoot';

export const scene: Scene = async (app, shoot) => {
  await app.open('/no-such-page');
  await app.see('There is no such page');
  await shoot('unknown-page');

  await app.page.goto('about:blank');
  const otherTab = new AppDriver(await app.page.context().newPage(), app.origin);
  await otherTab.open();
  await otherTab.given('givenOnboarded');
  await app.open();
  await app.see('Chairnote is open in another tab');
  await shoot('second-tab');
};
