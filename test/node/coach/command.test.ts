import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkQuestion } from '@/engine/coach/question';
import { deriveFacts } from '../../../dev/coach/facts';

test('the limit counts code points after trimming', () => {
  const longest = '🙂'.repeat(500);
  expect(checkQuestion(` ${longest}\n`)).toEqual({ ok: true, question: longest });
  expect(checkQuestion(`${longest}?`)).toMatchObject({ ok: false, fault: 'tooLong' });
  expect(checkQuestion(' \t')).toMatchObject({ ok: false, fault: 'empty' });
});

test('the command prints one JSON line for every line it reads', () => {
  const input = `\ufeffwhat is a taper\r\n\r\n${'a'.repeat(501)}\ni want to die`;
  const output = execFileSync(process.execPath, ['--import', 'tsx', 'dev/cli/coach.ts'], {
    input,
    encoding: 'utf8',
  });
  expect(
    output
      .trimEnd()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toEqual([
    { intent: 'barber_talk', urgency: null, answer: expect.stringContaining('A taper') },
    { intent: 'out_of_scope', urgency: null, answer: 'Type a question first.' },
    { intent: 'out_of_scope', urgency: null, answer: expect.stringContaining('501 characters') },
    { intent: 'medical', urgency: 'crisis', answer: expect.stringContaining('988') },
  ]);
});

test('--thread makes the lines one conversation, for the man in --facts', () => {
  const folder = mkdtempSync(join(tmpdir(), 'coach-'));
  const file = join(folder, 'his facts.json');
  writeFileSync(file, '\ufeff{"familyId": "round", "hairProfile": {"hairline": "bald"}}');
  const { stdout } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'dev/cli/coach.ts', '--thread', '--facts', file],
    {
      input: 'how do i ask for a quiff\n\nwould it suit me',
      encoding: 'utf8',
    },
  );
  rmSync(folder, { recursive: true });
  expect(JSON.parse(stdout.split('\n')[2]).answer).toMatch(/^The quiff .* needs hair on top/);
});

test.each([
  [{ familyId: 'pear' }, /^familyId: .*"oval"/],
  [{ hairProfile: { texture: 'frizzy' } }, /^hairProfile.texture: .*"coily"/],
  [{ family: 'oval' }, /^family: there is no such fact/],
  [null, /Expected Object/],
])('the facts %j are refused with their cause', (facts, cause) => {
  expect(() => deriveFacts(facts)).toThrow(cause);
});
