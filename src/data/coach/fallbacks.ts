// Illness or distress that the refusals miss mostly lands on these two, so both point to help.
const SAFETY_NET =
  'If it’s about your health or how you’re feeling, please talk to a doctor or someone you trust.';

export const UNSURE = `I’m not sure I follow, and I’d rather not guess. Is one of these close?\n\n${SAFETY_NET}`;

export const OFF_TOPIC = `That’s outside what I know. I can help with haircuts, what to tell your barber, beards, shaving, skin care, colors, your routine and your scan.\n\n${SAFETY_NET}`;
