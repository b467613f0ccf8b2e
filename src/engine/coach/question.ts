export const QUESTION_LIMIT = 500;

export type QuestionCheck =
  { ok: true; question: string } | { ok: false; fault: 'empty' | 'tooLong'; message: string };

/** Counts code points, as JSON Schema's maxLength does, so an emoji is not two characters. */
export function questionLength(text: string): number {
  return Array.from(text.trim()).length;
}

export function checkQuestion(text: string): QuestionCheck {
  const length = questionLength(text);
  if (length === 0) return { ok: false, fault: 'empty', message: 'Type a question first.' };
  if (length > QUESTION_LIMIT) {
    const message = `That question has ${length} characters. Shorten it to ${QUESTION_LIMIT} or fewer.`;
    return { ok: false, fault: 'tooLong', message };
  }
  return { ok: true, question: text.trim() };
}
