import type { StepDetails } from '@/types/routine';

import { createStore } from '../createStore';

export type StepDraft = Required<StepDetails>;

/** Unsaved edits by step. A browser's Back cannot be asked about, so they wait for his return. */
export const useDrafts = createStore<Partial<Record<string, StepDraft>>>({});

export const keepDraft = (stepId: string, draft: StepDraft): void =>
  useDrafts.setState({ [stepId]: draft });

export const forgetDraft = (stepId: string): void => useDrafts.setState({ [stepId]: undefined });
