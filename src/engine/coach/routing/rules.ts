import type { Draft } from '../answers/draft';

/** Answers the questions of one kind, and gives null for the rest. */
export type Rule<Asked> = (asked: Asked) => Draft | null;

export function firstAnswer<Asked>(rules: readonly Rule<Asked>[], asked: Asked): Draft | null {
  for (const rule of rules) {
    const draft = rule(asked);
    if (draft) return draft;
  }
  return null;
}
