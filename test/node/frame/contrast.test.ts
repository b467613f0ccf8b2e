import { wcagContrast } from 'culori';

import { schemes } from '@/constants/theme';

test.each(Object.keys(schemes))('all text has a contrast of 4.5 on its grounds in %s', (name) => {
  const grounds = ['page', 'card', 'inset', 'bar'];
  const tones = ['accent', 'good', 'caution', 'bad'];
  const pairs = [
    ...['text', 'secondary', 'muted', ...tones].flatMap((ink) =>
      grounds.map((ground) => [ink, ground]),
    ),
    ...tones.flatMap((tone) => [
      [tone, `${tone}Wash`],
      ['secondary', `${tone}Wash`],
      ['onAccent', tone],
    ]),
    ...['text', 'secondary', 'accent'].flatMap((ink) => [
      [ink, 'heroTop'],
      [ink, 'heroBottom'],
    ]),
  ];
  expect(
    pairs.filter(([ink, ground]) => wcagContrast(schemes[name][ink], schemes[name][ground]) < 4.5),
  ).toEqual([]);
});
