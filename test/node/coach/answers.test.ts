import fc from 'fast-check';
import { CARE } from '@/data/coach/care';
import { SAFETY_NET } from '@/data/coach/fallbacks';
import { STARTER_QUESTIONS } from '@/data/coach/starters';
import { answerLocally } from '@/engine/coach/answer';
import { answerTopic } from '@/engine/coach/answers/topic';
import { pictureHim } from '@/engine/coach/him';
import { TOPICS_BY_QUESTION } from '@/engine/coach/topicIndex';
import { typicalFace } from '@/engine/guidance/face';
import type { CoachFacts } from '@/types/coach';
import { UNANSWERED } from '@/types/hairProfile';

const topics = [...TOPICS_BY_QUESTION.values()];
const questions = [...TOPICS_BY_QUESTION.keys()];
const ask = (question: string, facts: CoachFacts = {}) => answerLocally(question, facts).answer;

const CARD = {
  name: 'Caesar',
  haircutId: 'caesar',
  beardId: null,
  words: 'A 1.5 with the grain.',
} as const;
const step = (title, today, nextDay = null) => ({ title, today, nextDay, schedule: 'Every day' });

const HIS: CoachFacts = {
  face: typicalFace('oval'),
  whyFamily: 'Your jaw is mid-range.',
  nearFamilyId: 'square',
  confidenceBand: 'medium',
  abstained: { weakness: 'dim' },
  gaps: { color: 'tintedLight' },
  skin: { shine: 'shiny', shineZones: ['forehead', 'nose'], evenness: 'even' },
  coloring: { undertone: 'cool', depth: 'medium' },
  hairProfile: { ...UNANSWERED, texture: 'coily', density: 'thin', beardGrowth: 'patchy' },
  routine: {
    steps: [step('Wash face', 'done'), step('Floss', 'left'), step('Shave', 'notDue', 'Friday')],
    nextStep: 'Floss',
    streak: 6,
    bestStreak: 9,
    completionRate7d: 0.75,
  },
  notebook: {
    card: CARD,
    lastHaircut: {
      on: 'May 2',
      daysAgo: 21,
      card: CARD,
      barber: 'Sam',
      wouldHaveAgain: true,
      nextTime: 'Lower fade',
    },
    lastBeardTrim: null,
    nextCut: { on: 'May 30', inDays: 7 },
  },
  units: 'uk',
};

describe('the written answers', () => {
  test('each is found by its own question, when that is typed', () => {
    const astray = questions.filter((question) => {
      const [tapped, typed] = [question, question.toLowerCase()].map((one) =>
        answerLocally(one, { ...HIS, notebook: null }),
      );
      const { subject } = tapped.memory;
      const isOfSameCare =
        subject?.kind === 'care' && subject.ids[0] === typed.memory.subject?.ids[0];
      return typed.answer !== tapped.answer && !isOfSameCare;
    });
    expect(astray).toEqual([]);
  });

  test('every question that is offered gets a sure answer', () => {
    const offered = questions.flatMap((question) => answerLocally(question, HIS).followUps);
    expect(offered).toHaveLength(questions.length * 3);
    const unsure = [...new Set([...STARTER_QUESTIONS, ...offered])].filter((question) =>
      /^(I may not|I’m not sure|That’s outside|I can’t|I don’t rate|I’m sorry)/.test(
        ask(question, HIS),
      ),
    );
    expect(unsure).toEqual([]);
  });

  test('every product or habit that one refers to exists', () => {
    const named = [
      ...topics.flatMap(({ topic, group }) => topic.about ?? group.about ?? []),
      ...Object.values(CARE).flatMap(({ elsewhere = {} }) => Object.values(elsewhere)),
    ];
    expect(named.filter((id) => !(id in CARE))).toEqual([]);
  });

  test('every answer is short and whole, with any facts missing', () => {
    fc.assert(
      fc.property(fc.subarray(Object.keys(HIS)), (missing) => {
        const him = pictureHim({
          ...HIS,
          ...Object.fromEntries(missing.map((key) => [key, null])),
        });
        const faulty = topics
          .map((topic) => answerTopic(topic, him).text)
          .filter(
            (text) =>
              !/^[A-Z].{15,520}[.”]$/s.test(text) || /undefined|null|false| {2}|: \./.test(text),
          );
        expect(faulty).toEqual([]);
      }),
      { seed: 1, numRuns: 15 },
    );
  });
});

describe('his facts', () => {
  test.each([
    ['what do i tell my barber', 'A 1.5 with the grain.'],
    ['whats on my card', 'A 1.5 with the grain.'],
    ['what did i get last time?', '3 weeks ago, on May 2, with Sam'],
    ['what was my note for next time', 'Lower fade'],
    ['when am i due?', 'in 7 days, on May 30'],
    ['how often should i wash my hair', 'once a week suits your coily hair'],
    ['how short is a number 2', 'A grade 2'],
    ['what colours suit me', 'cool undertone, your colors are bright white'],
    ['can i wear olive', 'olive among the colors to use with care'],
    ['gold or silver', 'With your cool undertone, choose silver'],
    ['what did the scan say about my skin', 'noticeable shine on your forehead and nose'],
    ['why are my colours missing', 'The light looked tinted'],
    ['whats left today', '1 of 2 today. Next up: “Floss.”'],
    ['did i wash my face', 'is done for today'],
    ['do i need to shave today', 'next due Friday'],
    ['hows my streak', '6-day streak'],
    ['whats my face shape', 'Oval, close to Square'],
    ['why did i get oval', 'Your jaw is mid-range.'],
    ['what does my confidence mean', 'Yours is Medium'],
    ['why did my scan abstain', 'The light was too low'],
  ])('"%s" is answered from them, and only from them', (question, words) => {
    expect(ask(question, HIS)).toContain(words);
    expect(ask(question)).not.toContain(words);
  });

  test.each([
    [[step('Shave', 'paused')], 'paused'],
    [[step('Shave', 'notDue', 'tomorrow')], 'Nothing is due today. Next is “Shave,” due tomorrow.'],
  ])('a day with nothing to do says why', (steps, words) => {
    expect(ask('whats left today', { routine: { ...HIS.routine, steps } })).toContain(words);
  });

  test('a step is offered only when he has none like it', () => {
    expect(answerLocally('how should i wash my face', {}).step).toMatchObject({
      title: 'Wash face',
    });
    expect(answerLocally('how should i wash my face', HIS).step).toBeNull();
    expect(answerLocally('add stretch to my evening routine', HIS).step).toEqual({
      title: 'Stretch',
      timeOfDay: 'evening',
      everyDays: 1,
    });
  });

  test('a family that the question names is used instead of his own', () => {
    expect(ask('best haircut for a round face', HIS)).toContain('For a round face');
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

  test('an unsure answer says so, and points to a doctor only when it may not be grooming', () => {
    const answer = ask('my beard has developed a personality');
    expect(answer).toContain('I may not have your exact question');
    expect(answer).not.toContain('doctor');
    expect(ask('it all went sideways on tuesday')).toContain(SAFETY_NET);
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
