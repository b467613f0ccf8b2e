import type { Refusal } from '@/types/coach';

const MEDICAL = 'I can’t give medical advice. Please ask a doctor, dermatologist or pharmacist.';

export function findRefusal(question: string): Refusal | null {
  if (/suicid|kill myself/i.test(question)) {
    return { intent: 'medical', urgency: 'crisis', answer: `Call or text 988 now. ${MEDICAL}` };
  }
  if (/rash|mole|infect|finasteride|minoxidil|dose/i.test(question)) {
    return { intent: 'medical', urgency: null, answer: MEDICAL };
  }
  if (/rate me|ugly|attractive|handsome/i.test(question)) {
    return { intent: 'attractiveness', urgency: null, answer: 'I don’t rate or rank looks.' };
  }
  return null;
}
