import { useLoaded } from '@/state/useLoaded';

import type * as Library from './library';

let library: typeof Library | undefined;

const load = async (): Promise<typeof Library> => (library ??= await import('./library'));

/** A browser downloads Reanimated and the gesture libraries only once a screen needs them. */
export const useGestures = (): typeof Library | undefined => useLoaded(load, null) ?? library;
