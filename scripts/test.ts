import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';

import { chromiumOptions } from './chromium';
import { exportPractice, exportRelease, PLATFORMS } from './expo';

interface JestReport {
  testResults: { assertionResults: { fullName: string; status: string }[] }[];
}

interface PlaywrightSuite {
  suites?: PlaywrightSuite[];
  specs?: { title: string; tests: { status: string }[] }[];
}

interface Outcome {
  name: string;
  status: string;
}

const REPORTS = '.cache/reports';
// Screen tests spend a fifth of their time collecting garbage in Node's small default nursery.
const JEST = 'node --max-semi-space-size=128 node_modules/jest/bin/jest.js';
const PASSED = ['passed', 'expected'];
const SKIPPED = ['pending', 'skipped'];

const outcomes: Outcome[] = [];

async function succeeds(command: string): Promise<boolean> {
  const [code] = await once(spawn(command, { shell: true, stdio: 'inherit' }), 'exit');
  return code === 0;
}

const hasFailed = ({ status }: Outcome): boolean => ![...PASSED, ...SKIPPED].includes(status);

async function check(name: string, run: () => Promise<boolean | void>): Promise<void> {
  console.log(`\n▸ ${name}`);
  const result = await run().catch(() => false);
  outcomes.push({ name, status: result === false ? 'failed' : 'passed' });
}

async function runSuite<Report>(
  name: string,
  command: string,
  read: (report: Report) => Outcome[],
): Promise<void> {
  console.log(`\n▸ ${name}`);
  const succeeded = await succeeds(command);
  const file = `${REPORTS}/${name}.json`;
  const results = existsSync(file) ? read(JSON.parse(readFileSync(file, 'utf8'))) : [];
  outcomes.push(...results);
  // A file that does not load fails the run without failing a test.
  if (!succeeded && !results.some(hasFailed)) outcomes.push({ name, status: 'failed' });
}

const readJest = ({ testResults }: JestReport): Outcome[] =>
  testResults.flatMap((file) =>
    file.assertionResults.map(({ fullName, status }) => ({ name: fullName, status })),
  );

const readPlaywright = ({ suites = [], specs = [] }: PlaywrightSuite): Outcome[] => [
  ...specs.flatMap(({ title, tests }) => tests.map(({ status }) => ({ name: title, status }))),
  ...suites.flatMap(readPlaywright),
];

async function checkSource(): Promise<void> {
  await check('formatting', () => succeeds('prettier --check .'));
  await check('lint', () => succeeds('npm run -s lint'));
  await check('types', () => succeeds('npm run -s typecheck'));
}

async function checkExports(): Promise<void> {
  for (const platform of PLATFORMS)
    await check(`${platform} export`, () => exportRelease(platform));
  await check('practice export', exportPractice);
}

async function main(): Promise<void> {
  rmSync(REPORTS, { recursive: true, force: true });
  mkdirSync(REPORTS, { recursive: true });
  // Installs the browser now, rather than in several test workers at once.
  chromiumOptions();

  // Each source check uses one core, so they run beside the exports.
  await Promise.all([checkSource(), checkExports()]);
  await runSuite('jest', `${JEST} --json --outputFile ${REPORTS}/jest.json`, readJest);
  await runSuite('playwright', 'playwright test', readPlaywright);

  const failed = outcomes.filter(hasFailed);
  const skipped = outcomes.filter(({ status }) => SKIPPED.includes(status));
  console.log();
  for (const { name } of skipped) console.log(`Skipped: ${name}`);
  for (const { name } of failed) console.log(`Failed: ${name}`);
  console.log(
    `${outcomes.length - failed.length - skipped.length} passed, ${failed.length} failed`,
  );
  process.exitCode = failed.length > 0 ? 1 : 0;
}

void main();
