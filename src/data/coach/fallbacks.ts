/** Illness or distress that the refusals miss mostly gets no grooming answer, so this follows. */
export const SAFETY_NET =
  'If it’s about your health or how you’re feeling, please talk to a doctor or someone you trust.';

export const UNSURE = 'I’m not sure I follow, and I’d rather not guess. Is one of these close?';

export const NEAREST = 'I may not have your exact question. This is the closest I know:';

export const NO_MORE = 'I don’t have anything more exact on that. Here is what I do know:';

export const OFF_TOPIC =
  'That’s outside what I know. I can help with haircuts, what to tell your barber, beards, shaving, skin care, colors, your routine and your scan.';

export const BARE_TOP =
  'A bare top needs no hair product, so keep what you have close and even. Wash your scalp with a gentle shampoo or face wash, and use a matte moisturizer with SPF 30.';

export const CHEAP_IS_FINE =
  'I don’t know brands or prices, but an inexpensive drugstore one does the job.';
