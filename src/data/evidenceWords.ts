import type { EvidenceGap } from '@/types/guidance';

/** Why a gate did not pass, and what would help. */
export const GAP_WORDS: Record<EvidenceGap, string> = {
  confidence: 'This needs a scan with High confidence.',
  dim: 'The front photo was too dim to show shine or tone. Face a window, or turn on the main light.',
  bright:
    'The front photo was too bright to show shine or tone. Step back from the lamp or the sun.',
  skinHidden:
    'Too little skin could be read. Push your hair back, take glasses off, and face a soft, even light.',
  tintedLight:
    'The light looked tinted, which would shift your undertone. Turn off lamps, face a window by day, and wear a white or gray top.',
};
