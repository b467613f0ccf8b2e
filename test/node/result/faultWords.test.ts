import { wordFault, wordRetake } from '@/engine/result/faultWords';

test.each([
  ['front', 'turnLeft', /straight ahead/],
  ['front', 'turnRight', /straight ahead/],
  ['left', 'turnLeft', /left/],
  ['left', 'turnRight', /back/],
  ['right', 'turnLeft', /back/],
  ['right', 'turnRight', /right/],
])('on %s, the hint and the remedy for %s ask for the same move', (view, fault, move) => {
  const { hint, remedy } = wordFault(fault, view);
  expect(hint).toMatch(move);
  expect(remedy).toMatch(move);
});

test.each(['dim', 'glare', 'sideLight'])(
  'a Front that is weak from %s names the light',
  (weakness) => {
    expect(wordRetake({ view: 'front', fault: 'weakFront', weakness }).problem).toMatch(/light/);
  },
);
