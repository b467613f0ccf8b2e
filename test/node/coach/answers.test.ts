import fc from 'fast-check';
import { STARTER_QUESTIONS } from '@/data/coach/starters';
import { TOPIC_GROUPS } from '@/data/coach/topics';
import { answerLocally } from '@/engine/coach/answer';
import { wordAnswer } from '@/engine/coach/topicIndex';
import type { CoachFacts } from '@/types/coach';
import { FAMILY_IDS } from '@/types/family';

const topics = TOPIC_GROUPS.flatMap((group) => group.topics);
const questions = topics.map(({ question }) => question);
const ask = (question: string, facts: CoachFacts = {}) => answerLocally(question, facts).answer;

const HIS: CoachFacts = {
  familyId: 'oval',
  nearFamilyId: 'square',
  confidenceBand: 'medium',
  abstained: { weakness: 'dim' },
  haircuts: ['Waves', 'Line-up', 'Flat top', 'Caesar'],
  beards: ['Balbo'],
  savedLook: { name: 'Waves', barberWords: 'A 1.5 with the grain.' },
  hairProfile: {
    texture: 'coily',
    density: 'thin',
    hairline: 'full',
    beardGrowth: 'patchy',
    effort: 'low',
  },
  palette: { undertone: 'warm', bestColors: ['Olive', 'Rust'] },
  routine: { steps: ['Wash face', 'Floss'], doneToday: 1, nextStep: 'Floss', streak: 6 },
};

describe('the answer bank', () => {
  test('holds over 200 grooming answers, each under a question of its own', () => {
    const grooming = TOPIC_GROUPS.filter(({ intent }) => intent !== 'out_of_scope');
    expect(grooming.flatMap((group) => group.topics).length).toBeGreaterThan(200);
    expect(new Set(questions).size).toBe(questions.length);
  });

  test.each([
    ['tapped', (question: string) => question],
    ['typed', (question: string) => question.toLowerCase()],
  ])('every question, when %s, leads to its own answer', (_, enter) => {
    const astray = topics.filter(
      (topic) => ask(enter(topic.question), HIS) !== wordAnswer(topic, HIS, 'oval'),
    );
    expect(astray.map(({ question }) => question)).toEqual([]);
  });

  test('starters and follow-ups are all questions of the bank', () => {
    const offered = questions.flatMap((question) => answerLocally(question, {}).followUps);
    expect(offered).toHaveLength(questions.length * 3);
    expect([...STARTER_QUESTIONS, ...offered].filter((one) => !questions.includes(one))).toEqual(
      [],
    );
  });

  test('every answer is short and whole, with any facts missing', () => {
    const someFacts = fc.tuple(fc.subarray(Object.keys(HIS)), fc.constantFrom(null, ...FAMILY_IDS));
    fc.assert(
      fc.property(someFacts, ([missing, family]) => {
        const facts = { ...HIS, ...Object.fromEntries(missing.map((key) => [key, null])) };
        const faulty = topics
          .map((topic) => wordAnswer(topic, facts, family))
          .filter(
            (answer) =>
              !/^[A-Z].{15,420}[.”]$/s.test(answer) || /undefined|null|false| {2}/.test(answer),
          );
        expect(faulty).toEqual([]);
      }),
      { seed: 1, numRuns: 60 },
    );
  });
});

describe('his facts', () => {
  test.each([
    ['what haircut should i get', 'Waves, Line-up and Flat top.'],
    ['what beard suits me', 'Balbo'],
    ['what do i tell my barber', 'A 1.5 with the grain.'],
    ['how often should i wash my hair', 'once a week suits your coily hair'],
    ['what colours suit me', 'warm. Start with olive and rust'],
    ['gold or silver', 'With your warm undertone, choose gold'],
    ['whats left today', '1 of 2 today. Next up: Floss.'],
    ['hows my streak', '6-day streak'],
    ['whats my face shape', 'Oval, close to Square'],
    ['what does my confidence mean', 'Yours is Medium'],
    ['why did my scan abstain', 'The light was too low'],
  ])('"%s" is answered from them, and only from them', (question, words) => {
    expect(ask(question, HIS)).toContain(words);
    expect(ask(question)).not.toContain(words);
  });

  test('a family that the question names is used instead of his own', () => {
    const answer = ask('best haircut for a round face', HIS);
    expect(answer).toContain('For a round face');
    expect(answer).not.toContain('Waves');
  });
});

describe('reading a question', () => {
  test.each([
    'HOW DO I TRIM MY MUSTACHE???',
    '  how do i trim my moustache 🥸\n',
    'hw do i trim me tash',
    'how do i tirm my mustahce',
    'what’s the way to “trim” my mustache',
    'ｈｏｗ ｔｏ ｔｒｉｍ ｍｙ ｍｕｓｔａｃｈｅ',
    'Long story. My brother is visiting on Friday, we are off to see our parents and I never hear the end of it. How do I trim my mustache?',
  ])('%j reads like the clean question', (question) => {
    expect(ask(question)).toBe(ask('How do I trim my mustache?'));
  });

  test('when unsure, it offers the nearest topics instead of an answer', () => {
    const reply = answerLocally('my beard has developed a personality', {});
    expect(reply.answer).toContain('rather not guess');
    expect(reply.followUps.filter((question) => question.includes('beard'))).toHaveLength(3);
  });

  test.each(['', '🙂', '你好', 'constructor __proto__', 'best workout routine'])(
    '%j is out of scope',
    (question) => {
      expect(answerLocally(question, {})).toMatchObject({ intent: 'out_of_scope', link: null });
    },
  );

  test('any text gets an answer, and the same one twice', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: 'binary', maxLength: 500 }),
        fc.constantFrom(...questions),
        (noise, question) => {
          const reply = answerLocally(`${question} ${noise}`, HIS);
          expect(reply.answer).not.toBe('');
          expect(answerLocally(`${question} ${noise}`, HIS)).toEqual(reply);
        },
      ),
      { seed: 1, numRuns: 60 },
    );
  });
});
