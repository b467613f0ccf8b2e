import type { Still } from '@/types/observation';

import { saveJpeg } from './jpeg';
import type { PracticeFrame } from './sensor';

/** The landmark model's log odds for a plain, well-lit face. */
const USUAL_PRESENCE = 28;

export function takeStill({ patches, pixels, mesh }: PracticeFrame): Still {
  return {
    uri: saveJpeg({ patches, pixels }),
    pixels,
    trace: async () => ({ mesh, presence: USUAL_PRESENCE }),
  };
}
