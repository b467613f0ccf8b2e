import { ANSWER_LIMIT } from '@/engine/cloud/contract';

const LEAST_SHARE_KEPT = 0.4;

interface Completion {
  choices?: ({ finish_reason?: unknown; message?: { content?: unknown } } | null)[];
}

/** Reasoning stays in the content when the server does not parse it, and either tag may be missing. */
function withoutReasoning(content: string): string {
  return content.replace(/^.*<\/think>/s, '').replace(/<think>.*/s, '');
}

/** The app shows plain text, and models write Markdown even when asked not to. */
const withoutMarkdown = (text: string): string => text.replace(/\*\*|^#{1,6} /gm, '');

/** Drops an unfinished last sentence or list item, unless most of the answer would go with it. */
function withoutLooseEnd(text: string): string {
  const whole = /^.*(?:[^\d\s][.!?]["”)]?(?=\s|$)|[^\s:](?=[ \t]*\n))/s.exec(text)?.[0] ?? '';
  return whole.length >= text.length * LEAST_SHARE_KEPT ? whole : `${text}…`;
}

/** The answer in a chat completion, or null when it holds none. */
export function readCompletion(reply: unknown): string | null {
  const choice = (reply as Completion | null)?.choices?.[0];
  const content = choice?.message?.content;
  if (typeof content !== 'string') return null;
  const answer = withoutMarkdown(withoutReasoning(content)).trim();
  if (answer === '') return null;
  const isCutShort = choice?.finish_reason === 'length' || answer.length > ANSWER_LIMIT;
  return isCutShort ? withoutLooseEnd(answer.slice(0, ANSWER_LIMIT - 1)) : answer;
}
