import fc from 'fast-check';
import { palettes } from '@/data/palettes';
import { answerLocally } from '@/engine/coach/answer';
import { findStyles } from '@/engine/coach/reading/styles';
import { TOPICS_BY_QUESTION } from '@/engine/coach/topicIndex';
import { makeCard } from '@/engine/guidance/card/make';
import { sayCard } from '@/engine/guidance/card/sentence';
import { kindOf, STYLE_IDS, styleOf } from '@/engine/guidance/catalog';
import { typicalFace } from '@/engine/guidance/face';
import { rankStyles, recommendStyles } from '@/engine/guidance/recommend';
import { judgeStyle } from '@/engine/guidance/verdict';
import { FAMILY_IDS } from '@/types/family';
import { hairProfileSchema, UNANSWERED } from '@/types/hairProfile';

const ALL = Object.values(STYLE_IDS).flat();
const topics = [...TOPICS_BY_QUESTION.values()].map(({ topic }) => topic);

const anyProfile = fc.record(
  Object.fromEntries(
    Object.entries(hairProfileSchema.entries).map(([key, { wrapped }]) => [
      key,
      fc.constantFrom(null, ...(wrapped.options ?? wrapped.wrapped.options)),
    ]),
  ),
);
const anyMan = fc.record({
  face: fc.constantFrom(...FAMILY_IDS).map(typicalFace),
  hairProfile: anyProfile,
});

test('every style gets its own words, by every name', () => {
  const astray = ALL.flatMap((id) => {
    const { name, otherNames } = styleOf(id);
    const words = sayCard(makeCard([id], UNANSWERED, null), 'us');
    return [name, ...otherNames]
      .flatMap((one) => [
        `How do I ask for a ${one}?`,
        `${one.toLowerCase()} what do i tell my barber`,
      ])
      .filter((question) => !answerLocally(question, {}).answer.includes(words));
  });
  expect(astray).toEqual([]);
});

test('his list is the one on his result, in its order', () => {
  fc.assert(
    fc.property(anyMan, fc.constantFrom('haircut', 'beard'), (facts, kind) => {
      const { styleIds } = recommendStyles(kind, facts.face, facts.hairProfile);
      expect(answerLocally(`what ${kind} should i get`, facts).styleIds).toEqual(styleIds);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('no answer recommends what his result rules out, or passes over it in silence', () => {
  const opening = fc.oneof(
    fc.constantFrom(...topics.flatMap(({ styles, question }) => (styles ? question : []))),
    fc
      .tuple(
        fc.constantFrom('should i get a', 'how do i ask for a', 'quiff or', 'how do i style a'),
        fc.constantFrom(...ALL),
      )
      .map(([asking, id]) => `${asking} ${styleOf(id).name}`),
  );
  const followUp = fc.constantFrom(
    ...['the second one', 'why?', 'anything else', 'something shorter', 'something longer'],
    ...['and for the beard?', 'which is easiest', 'too boring', 'what do i tell the barber'],
  );
  fc.assert(
    fc.property(anyMan, opening, fc.array(followUp, { maxLength: 2 }), (facts, first, later) => {
      const { face, hairProfile } = facts;
      let memory;
      for (const question of [first, ...later]) {
        const reply = answerLocally(question, facts, memory);
        const offered =
          reply.answer.match(/(for you:|best first:|to start:|also suit you:|I’d pick) [^.]+/gi) ??
          [];
        for (const id of [...reply.styleIds, ...findStyles(offered.join())]) {
          const { fit, note } = judgeStyle(id, hairProfile, face.familyId, 'us');
          const isNamed = findStyles(first).includes(id);
          if (!isNamed) expect(rankStyles(kindOf(id), face, hairProfile)).toContain(id);
          else if (fit === 'avoid' || fit === 'notForHair') expect(reply.answer).toContain(note);
        }
        ({ memory } = reply);
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a bald man is never told what to do with hair on top', () => {
  const facts = { face: typicalFace('round'), hairProfile: { ...UNANSWERED, hairline: 'bald' } };
  const told = [...TOPICS_BY_QUESTION.values()]
    .filter(({ group }) => group.intent === 'haircut' || group.intent === 'hair_styling')
    .map(({ topic }) => answerLocally(topic.question, facts).answer)
    .filter((answer) => /height|volume|fringe|blow-dry|texture/i.test(answer));
  expect(told).toEqual([]);
});

test('no answer suggests a color that his palette says to use with care', () => {
  for (const [undertone, byDepth] of Object.entries(palettes))
    for (const [depth, { best, caution }] of Object.entries(byDepth)) {
      const ask = (question) => answerLocally(question, { coloring: { undertone, depth } }).answer;
      const names = best.map(({ name }) => name.toLowerCase());
      for (const { question } of topics.filter(({ colors }) => colors))
        expect(names).toEqual(
          expect.arrayContaining(
            ask(question)
              .match(/From your palette: (.+)\./)[1]
              .split(/, | and /),
          ),
        );
      for (const { name, wearAs } of caution) expect(ask(`can i wear ${name}`)).toContain(wearAs);
    }
});
