import type { Beard } from '@/types/style';
import type { BeardId } from '@/types/styleIds';

import { closeBeards } from './close';
import { fullBeards } from './full';
import { mustaches } from './mustaches';
import { partialBeards } from './partial';

export const beards: Record<BeardId, Beard> = {
  ...closeBeards,
  ...mustaches,
  ...fullBeards,
  ...partialBeards,
};
