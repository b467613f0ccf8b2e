import { CARE_NOTES } from '@/data/coach/notes';
import { STYLE_NOTES } from '@/data/coach/notes/styles';
import { answerLocally } from '@/engine/coach/answer';
import { readClauses } from '@/engine/coach/reading/clauses';
import { readQuestion } from '@/engine/coach/reading/read';
import { parsePhrasings } from '@/engine/coach/terms';
import { TOPICS_BY_QUESTION } from '@/engine/coach/topicIndex';
import { UNANSWERED } from '@/types/hairProfile';

/** The reply to the last of these. */
const talk = (questions: string[], facts = {}) =>
  questions.reduce((last, question) => answerLocally(question, facts, last?.memory), undefined);

describe('a story', () => {
  test.each([
    'my forehead gets shiny by noon. what do i do',
    'my forehead gets shiny by noon what do i do',
  ])('is told from the question in "%s"', (question) => {
    expect(readClauses(question)).toEqual([
      { text: 'my forehead gets shiny by noon', isStory: true },
      { text: 'what do i do', isStory: false },
    ]);
  });

  test('keeps a decimal whole', () => {
    expect(readQuestion('what is a 1.5 guard').lengths).toEqual([{ guard: 1.5 }]);
  });

  test('does not change what is asked', () => {
    expect(readQuestion('they make me shave daily. how should i do it').aspects).toEqual(['how']);
  });

  test('may be about anything', () => {
    const { answer } = talk(['flying to spain for my bank, what is a high and tight']);
    expect(answer).toMatch(/^High and tight/);
  });
});

describe('a follow-up', () => {
  test.each([
    ['how do i use clay', 'can i sleep in it', /pillow/],
    ['how do i use clay', 'does it wash out', /one shampoo/],
    ['how do i get more volume', 'hot or cold air', /medium heat/],
    ['how do i ask for a french crop', 'how do i get that stuff out', /one shampoo/],
    ['how do i use a safety razor', 'what angle', /30 degrees/],
    ['what spf should i use', 'does it go on before moisturizer', /before sunscreen/],
    ['how long should a short boxed beard be', 'and the cheeks', /^For the short boxed/],
  ])('after "%s", "%s" stays on the subject and on the device', (first, next, words) => {
    expect(talk([first, next])).toMatchObject({
      answer: expect.stringMatching(words),
      staysLocal: true,
    });
  });

  test.each([
    ['how do i use beard oil', 'can it remind me at night', /Reminders/],
    ['what is a quiff', 'lips always dry in winter', /balm/],
  ])('after "%s", "%s" has moved on', (first, next, words) => {
    expect(talk([first, next]).answer).toMatch(words);
  });

  test('gives a bald man no note on hair products', () => {
    const hairProfile = { ...UNANSWERED, hairline: 'bald' };
    const { answer } = talk(['how do i use clay', 'can i sleep in it'], { hairProfile });
    expect(answer).not.toContain('pillow and then');
  });
});

test('no key words of a note are lost as stop words', () => {
  const notes = [
    ...Object.values({ ...CARE_NOTES, ...STYLE_NOTES }),
    ...[...TOPICS_BY_QUESTION.values()].map(({ topic }) => topic.notes ?? {}),
  ];
  const lost = notes
    .flatMap(Object.keys)
    .filter((asks) =>
      parsePhrasings(asks).some((slots) => !slots.length || slots.some(({ length }) => !length)),
    );
  expect(lost).toEqual([]);
});

describe('wording that no key word foresees', () => {
  test.each([
    [['monsoon season turns my hair to fuzz'], 'How do I control frizz?'],
    [['how do you clean clippers', 'mine keep yanking'], 'How do I clean my trimmer or clippers?'],
    [
      ['how do i ask for cornrows', 'can i shower with them'],
      'How do I look after braids, twists or locs?',
    ],
  ])('%j is answered by the likeliest topic', (questions, topic) => {
    expect(talk(questions).memory.topic).toBe(topic);
  });

  test('a follow-up that is read by its thread stays on the device', () => {
    expect(talk(['how do you clean clippers', 'mine keep yanking']).staysLocal).toBe(true);
  });

  test('"the middle one" counts in the last list', () => {
    const { listed } = talk(['which cuts suit me']).memory;
    expect(talk(['which cuts suit me', 'the middle one']).styleIds).toEqual([listed[2]]);
  });
});
