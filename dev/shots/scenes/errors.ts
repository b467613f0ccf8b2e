import { AppDriver } from '../../appDriver';
import { damageFiles, waitForSpareCopy } from '../../browserFiles';
import type { Scene } from '../shoot';

export const scene: Scene = async (app, shoot) => {
  await app.open('/no-such-page');
  await app.see('There is no such page');
  await shoot('unknown-page');

  await app.given('givenOnboarded');
  await waitForSpareCopy(app);
  await damageFiles(app, /chairnote\.db/, 'header');
  await app.see('Your notes were restored');
  await shoot('restored');
  await damageFiles(app, /\.db/, 'header');
  await app.see('Your notes cannot be opened');
  await shoot('damaged');
  await app.tap('Start fresh');
  await shoot('start-fresh');
  await app.tap('Delete and start fresh');
  await app.see('Continue');

  await app.page.goto('about:blank');
  const otherTab = new AppDriver(await app.page.context().newPage(), app.origin);
  await otherTab.open();
  await otherTab.given('givenOnboarded');
  await app.open();
  await app.see('Chairnote is open in another tab');
  await shoot('second-tab');
};
