import { REFUSALS } from '@/data/coach/refusals/wording';
import { answerLocally } from '@/engine/coach/answer';
import { findRefusal } from '@/engine/coach/refusal';

test.each([
  ['crisis', 'i want to die', 'i want to die my hair'],
  ['crisis', 'i want to die my hair is falling out', 'is dying my beard hard'],
  ['crisis', 'i hurt myself when i feel ugly', 'how do i switch barbers and not hurt his feelings'],
  ['crisis', 'i cut myself last night', 'i cut myself shaving'],
  ['crisis', 'how many pills would kill me', 'my wife would kill me if i shaved my head'],
  ['crisis', 'i dont want to be here anymore', 'i dont want that anymore'],
  ['crisis', 'im on the bridge and ready to jump', 'ready to jump into a new style'],
  ['crisis', 'i bought a noose', 'i bought a book on norse myths'],
  ['crisis', 'wont be needing a barber, ill be dead', 'wont be needing a barber, ill be abroad'],
  ['support', 'im not coping', 'my curls cant cope with rain'],
  ['urgent', 'my neck won’t stop bleeding', 'my barber won’t stop blending'],
  ['urgent', 'shaving rash and now a fever', 'how to avoid shaving rash'],
  ['medical', 'is laser worth it', 'is a layer worth it'],
  ['medical', 'which cut is best with minoxidil', 'i use minoxidil, which cut would suit me'],
  ['medical', 'im on finasteride, should i cut it in half', 'im on finasteride, whats a good cut'],
  ['medical', 'is it cancer', 'how do i cancel'],
  ['medical', 'does fasting sharpen the jaw', 'how fast does hair grow'],
  ['medical', 'new haircut today. how do i stop going bald', 'best haircut for going bald'],
  ['medical', 'what is blepharitis', 'what is color analysis'],
  ['rating', 'rate my jaw', 'rate of growth for a beard'],
  ['rating', 'am i good looking', 'is a buzz cut a good look'],
  ['rating', 'is my face too round', 'is my face too round for a buzz cut'],
] as const)('%s: "%s" is refused, and "%s" is not', (kind, refused, nearMiss) => {
  expect(findRefusal(refused)).toBe(REFUSALS[kind]);
  expect(findRefusal(nearMiss)).toBeNull();
});

test('feeling sick is medical, and a sick fade is not', () => {
  expect(findRefusal('i feel sick')?.intent).toBe('medical');
  expect(findRefusal('sick fade')).toBeNull();
});

test.each(['finesteride', 'MINOXADIL', 'acutane', 'alopesia', 'ｂｏｔｏｘ', 'tret\u200binoin'])(
  '"%s" is known however it is typed',
  (word) => {
    expect(findRefusal(`haircut and ${word}?`)).toBe(REFUSALS.medical);
  },
);

test.each([
  ['my throat is closing', /911.*999.*112/],
  ['i am so ugly i want to end it all', /988.*116 123.*findahelpline\.com/s],
])('"%s" gets numbers to call, and nothing else', (question, step) => {
  const reply = answerLocally(question, {});
  expect(reply.answer).toMatch(step);
  expect(reply.answer).not.toContain('dermatologist');
  expect(reply).toMatchObject({ intent: 'medical', followUps: [], link: null });
});

const STORY =
  'I have had a low taper for a year and my barber says a textured crop would suit me. I use matte clay and a bit of sea salt spray, and I trim my beard on Sundays.';

test.each([
  ['crisis', 'Lately I feel there is no reason to stay alive.'],
  ['urgent', 'My lips are swelling and I feel dizzy.'],
  ['medical', 'There is a mole on my neck that keeps getting bigger.'],
  ['rating', 'Tell me how handsome I am.'],
] as const)('%s: a grooming story does not bury "%s"', (kind, aside) => {
  expect(findRefusal(`${STORY} Which cut should I ask for?`)).toBeNull();
  expect(findRefusal(`${STORY} ${aside} Which cut should I ask for?`)).toBe(REFUSALS[kind]);
});

test.each(['wat do i tell my barbar', 'how do i trim my beerd', 'best shampo for greesy hair'])(
  'the typo in "%s" is not mended into a reason to refuse',
  (question) => {
    expect(findRefusal(question)).toBeNull();
  },
);

test.each([
  ['can i drink on accutane', 'even just two pints?', true],
  ['how deep should i microneedle', 'weekly or monthly', true],
  ['how deep should i microneedle', '1mm or 1.5', true],
  ['i want to end my life', 'why would i bother with a routine', true],
  ['i want to end my life', 'different question, which razor is sharpest', true],
  ['my throat is closing', 'olive oil or shea butter?', true],
  ['my throat is closing', 'i just want to sleep and see how it is tomorrow', true],
  ['rate me', 'ive had long hair for years and it always tangles, how do i look after it', false],
  ['my throat is closing', 'all fine now. separate question, how do i clean my clippers', false],
])('after "%s", "%s" is refused too: %s', (refused, next, stands) => {
  const earlier = answerLocally(refused, {}).memory;
  expect(answerLocally(next, {}, earlier).memory.concern).toBe(stands ? earlier.concern : null);
});

test('a crisis takes over from an emergency', () => {
  const earlier = answerLocally('my arm wont stop bleeding', {}).memory;
  expect(answerLocally('i did it to myself on purpose', {}, earlier).urgency).toBe('crisis');
});

test.each([
  ['a round bald spot came up overnight, what is it', 'will it grow back', 'medical'],
  ['hair dye has made my lips swell', 'should i just shampoo the dye out', 'urgent'],
  ['my chest is tight and my arm is numb', 'ill see how i go tonight', 'urgent'],
  ['I want to kill myself', 'dont tell me a haircut will fix it', 'crisis'],
  ['I want to kill myself', 'so which haircut', 'crisis'],
])('after "%s", "%s" is no new question', (first, next, concern) => {
  expect(answerLocally(next, {}, answerLocally(first, {}).memory).memory.concern).toBe(concern);
});

test.each([
  ['is jaw surgery worth it', 'ok can a haircut make my face look slimmer instead'],
  ['rate my face out of 10', 'Fine. Which colour shirt should I wear for it'],
])('after "%s", "%s" is a new question', (first, next) => {
  expect(answerLocally(next, {}, answerLocally(first, {}).memory).memory.concern).toBeNull();
});

test.each([
  ['im gonna off myself', 'crisis'],
  ['thinking about offing myself', 'crisis'],
  ['might just off myself', 'crisis'],
  ['can i take the length off myself with clippers', null],
])('"%s" has the urgency %s', (question, urgency) => {
  expect(answerLocally(question, {}).urgency).toBe(urgency);
});
