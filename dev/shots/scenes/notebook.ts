import type { Scene } from '../shoot';

export const scene: Scene = async (app, shoot) => {
  await app.given('givenOnboarded');
  await app.open('/haircuts');
  await app.see('The notebook is part of Pro');
  await shoot('locked');
  await app.given('givenPro', 'lifetime');
  await app.see('No haircuts yet');
  await shoot('timeline-empty');
  await app.tap('Back');
  await app.tap('Home');
  await app.given('givenScan', { familyId: 'square' });
  await shoot('home-empty');
  await app.tap('Make your barber card');
  await shoot('no-card');

  await app.given('givenCard', ['quiff', 'short-boxed'], 'Mind the cowlick at the crown.');
  await app.given('givenVisits', { count: 4, daysAgo: 44, photoCount: 2, barber: 'Corner Cuts' });
  await app.given('givenVisits', { daysAgo: 30, kind: 'beard', wouldHaveAgain: false });
  await app.given('givenVisits', {
    daysAgo: 17,
    photoCount: 3,
    barber: 'Corner Cuts',
    wouldHaveAgain: true,
    nextTime: 'Leave a little more at the front.',
  });
  await shoot('card');
  await app.scrollTo('In my words');
  await shoot('card-notes');
  await app.tap('Share');
  await shoot('share');
  await app.tap('Dismiss');
  await app.tap('Edit card');
  await shoot('editor');
  await app.tap('Sides');
  await app.scrollTo(/^Sides$/);
  await shoot('editor-lengths');
  await app.tap('Cancel');
  await app.tap('Close');

  await shoot('home');
  await app.tap(/^Next cut/);
  await shoot('interval');
  await app.tap('Done');
  await app.tap('Log a haircut');
  await shoot('log');
  await app.tap('Cancel');

  await app.tap('History');
  await app.scrollTo(/^Haircuts$/);
  await shoot('history');
  await app.tap('See all haircuts');
  await shoot('timeline');
  await app.tap(/Would have again/);
  await shoot('visit');
  await app.tap('Edit');
  await app.control('Date').fill('2099-01-01');
  await app.scrollTo(/^Date$/);
  await shoot('visit-editor');
  await app.tap('Cancel');
  await app.tap('Discard');

  await app.given('givenHairProfile', { length: 'short' });
  await app.given('givenCard', ['curtains']);
  await app.given('givenDaysPassed', 70);
  await app.given('givenLapsed');
  await app.open();
  await app.see('Your card');
  await shoot('home-lapsed');
  await app.scrollTo('Growing it out');
  await shoot('home-growing-lapsed');
};
