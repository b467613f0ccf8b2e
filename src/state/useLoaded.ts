import { useEffect, useState } from 'react';

/** Undefined until the first answer. */
export type Loaded<Value> = Value | undefined;

type Outcome<Value> = { value: Loaded<Value> } | { error: unknown };

/**
 * Reads from storage, and again when the key or revision changes. The earlier value stays
 * meanwhile. A failure goes to the error screen, which offers to try again.
 */
export function useLoaded<Key, Value>(
  read: (key: Key) => Promise<Value>,
  key: Key,
  revision = 0,
): Loaded<Value> {
  const [outcome, setOutcome] = useState<Outcome<Value>>({ value: undefined });
  useEffect(() => {
    let isCurrent = true;
    read(key).then(
      (value) => isCurrent && setOutcome({ value }),
      (error: unknown) => isCurrent && setOutcome({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [read, key, revision]);

  if ('error' in outcome) throw outcome.error;
  return outcome.value;
}
