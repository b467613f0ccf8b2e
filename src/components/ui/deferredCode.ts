import { useLoaded, type Loaded } from '@/state/useLoaded';

export interface DeferredCode<Code> {
  load: () => Promise<Code>;
  useCode: () => Loaded<Code>;
}

/** Code that a browser fetches after launch. React.lazy would hold each first use for 300 ms. */
export function deferredCode<Code>(fetchCode: () => Promise<Code>): DeferredCode<Code> {
  let code: Loaded<Code>;
  const load = async (): Promise<Code> => (code ??= await fetchCode());
  return { load, useCode: () => useLoaded(load, null) ?? code };
}
