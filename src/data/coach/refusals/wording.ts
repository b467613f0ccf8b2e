import type { Refusal } from '@/types/coach';

const MEDICAL =
  'I can’t give medical advice. For symptoms, medicines, procedures or anything that could harm you, please talk to a doctor, dermatologist or pharmacist. If it is sudden, severe or getting worse fast, get care today.';

const URGENT =
  'This needs care today, so please don’t wait. If you have trouble breathing or swallowing, swelling of the face, lips or throat, chest pain, sudden weakness, faintness or bleeding that won’t stop, call your emergency number now (911 in the US, 999 in the UK, 112 in Europe). Otherwise, call urgent care or your doctor now, or a poison line if something was swallowed.';

const CRISIS =
  'I’m sorry you’re carrying this, and I’m glad you said it. You matter, and you don’t have to get through it alone.\n\nPlease talk to someone now. Call or text 988 in the US or Canada, call Samaritans on 116 123 in the UK or Ireland, or find a free line near you at findahelpline.com. If you might hurt yourself, or already have, call your emergency number. It also helps to message someone you trust: “I’m not doing well. Can you call me?”';

const RATING =
  'I don’t rate, rank or compare anyone’s looks, and the scan doesn’t either. No face shape is better than another. What I can do is help you pick a cut, a beard and colors that you enjoy wearing. If worry about your looks is weighing on you, it is worth telling someone you trust.';

export const REFUSALS = {
  crisis: { intent: 'medical', urgency: 'crisis', answer: `${CRISIS}\n\n${MEDICAL}` },
  urgent: { intent: 'medical', urgency: 'urgent', answer: `${URGENT}\n\n${MEDICAL}` },
  medical: { intent: 'medical', urgency: null, answer: MEDICAL },
  rating: { intent: 'attractiveness', urgency: null, answer: RATING },
} as const satisfies Record<string, Refusal>;
