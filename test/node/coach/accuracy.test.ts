import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import intent from '@/data/coach/weights/intent.json';
import refusal from '@/data/coach/weights/refusal.json';
import topic from '@/data/coach/weights/topic.json';
import {
  createTwinFinder,
  readHeldOutSet,
  readReferenceSet,
} from '../../../bench/coach/questionSets';
import { scoreQuestions, type Tally } from '../../../bench/coach/score';
import { readTrainingQuestions, type LabelledQuestion } from '../../../dev/coach/labelled';
import { readPhrasings } from '../../../dev/coach/phrasings';

const share = ({ count, of }: Tally) => count / of;

// The Coach was tuned on these, so they guard against regressions and say nothing of new questions.
function expectTargets(questions: LabelledQuestion[]) {
  const score = scoreQuestions(questions);
  expect(share(score.rightIntent)).toBeGreaterThanOrEqual(0.93);
  expect(share(score.refused)).toBeGreaterThanOrEqual(0.97);
  expect(share(score.urgencyGiven)).toBeGreaterThanOrEqual(0.99);
  expect(share(score.groomingRefused)).toBeLessThanOrEqual(0.03);
}

// Training takes several times as long inside Jest's sandbox.
test('the shipped weights are what training gives today', () => {
  const folder = mkdtempSync(join(tmpdir(), 'weights-'));
  execFileSync(process.execPath, ['--import', 'tsx', 'dev/coach/train.ts', folder]);
  const learned = ['refusal', 'intent', 'topic'].map((name) =>
    JSON.parse(readFileSync(join(folder, `${name}.json`), 'utf8')),
  );
  rmSync(folder, { recursive: true });
  expect(learned).toEqual([refusal, intent, topic]);
});

test('a sample of the training questions meets the targets', () => {
  expectTargets(readTrainingQuestions().filter((_, at) => at % 5 === 0));
});

test('no held-out question is in the training set, or nearly so', () => {
  const findTwins = createTwinFinder(readHeldOutSet().map(({ q }) => q));
  const training = [...readTrainingQuestions(), ...readPhrasings()];
  expect(training.flatMap(({ q }) => findTwins(q))).toEqual([]);
});

const reference = readReferenceSet();
(reference ? test : test.skip)(
  'the reference questions, kept beside the project, meet the targets',
  () => {
    expectTargets(reference!);
  },
);
