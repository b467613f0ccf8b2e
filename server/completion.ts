import { ANSWER_LIMIT } from '@/engine/cloud/contract';

interface Completion {
  choices?: ({ finish_reason?: unknown; message?: { content?: unknown } } | null)[];
}

/** Reasoning stays in the content when the server does not parse it, and either tag may be missing. */
function withoutReasoning(content: string): string {
  return content.replace(/^.*<\/think>/s, '').replace(/<think>.*/s, '');
}

/** The app shows plain text, and models write Markdown even when asked not to. */
const withoutMarkdown = (text: string): string => text.replace(/\*\*|^#{1,6} /gm, '');

/** Drops an unfinished last sentence, unless it is the only one. */
function wholeSentences(text: string): string {
  return /^.*[^\d\s][.!?]["”)]?(?=\s|$)/s.exec(text)?.[0] ?? `${text}…`;
}

/** The answer in a chat completion, or null when it holds none. */
export function readCompletion(reply: unknown): string | null {
  const choice = (reply as Completion | null)?.choices?.[0];
  const content = choice?.message?.content;
  if (typeof content !== 'string') return null;
  const answer = withoutMarkdown(withoutReasoning(content)).trim();
  if (answer === '') return null;
  const isCutShort = choice?.finish_reason === 'length' || answer.length > ANSWER_LIMIT;
  return isCutShort ? wholeSentences(answer.slice(0, ANSWER_LIMIT - 1)) : answer;
}
