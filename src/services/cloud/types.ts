import type { CloudQuestion } from '@/types/cloud';

/** Gives the answer, or throws. It asks once and never retries. */
export type CloudCoach = (
  body: CloudQuestion,
  anonymousId: string,
  signal: AbortSignal,
) => Promise<string>;

export interface SecureStorage {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}
