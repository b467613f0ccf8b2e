import intent from '@/data/coach/weights/intent.json';
import refusal from '@/data/coach/weights/refusal.json';
import {
  createTwinFinder,
  readHeldOutSet,
  readReferenceSet,
} from '../../../bench/coach/questionSets';
import { scoreQuestions, type Tally } from '../../../bench/coach/score';
import { readTrainingQuestions, type LabelledQuestion } from '../../../dev/coach/labelled';
import { learnCoach } from '../../../dev/coach/learn';

const share = ({ count, of }: Tally) => count / of;

// The Coach was tuned on these, so they guard against regressions and say nothing of new questions.
function expectTargets(questions: LabelledQuestion[]) {
  const score = scoreQuestions(questions);
  expect(share(score.rightIntent)).toBeGreaterThanOrEqual(0.93);
  expect(share(score.refused)).toBeGreaterThanOrEqual(0.97);
  expect(share(score.urgencyGiven)).toBeGreaterThanOrEqual(0.99);
  expect(share(score.groomingRefused)).toBeLessThanOrEqual(0.03);
}

test('the shipped weights are what training gives today', () => {
  expect(learnCoach(readTrainingQuestions())).toEqual({ refusal, intent });
});

test('a sample of the training questions meets the targets', () => {
  expectTargets(readTrainingQuestions().filter((_, at) => at % 5 === 0));
});

test('no held-out question is in the training set, or nearly so', () => {
  const findTwins = createTwinFinder(readTrainingQuestions().map(({ q }) => q));
  expect(readHeldOutSet().flatMap(({ q }) => findTwins(q))).toEqual([]);
});

const reference = readReferenceSet();
(reference ? test : test.skip)(
  'the reference questions, kept beside the project, meet the targets',
  () => {
    expectTargets(reference!);
  },
);
