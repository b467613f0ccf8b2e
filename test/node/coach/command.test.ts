import { execFileSync } from 'node:child_process';
import { checkQuestion } from '@/engine/coach/question';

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
