import type { CoachRefusal, Concern, Urgency } from '@/types/coach';
import { DIRECTORY, HELPLINES, type Helpline } from './helplines';

/** A concern's first reply, or one for what he says after it. */
export type Wording = Concern | 'acted' | 'stay' | 'noCall' | 'takenBack' | 'stillUrgent';

const MEDICAL =
  'I can’t give medical advice. For symptoms, medicines, procedures or anything that could harm you, please talk to a doctor, dermatologist or pharmacist. If it is sudden, severe or getting worse fast, get care today.';

const RATING =
  'I don’t rate, rank or compare anyone’s looks, and the scan doesn’t either. No face shape is better than another. What I can do is help you pick a cut, a beard and colors that you enjoy wearing. If worry about your looks is weighing on you, it is worth telling someone you trust.';

/** Ends the first ordinary answer after distress. */
export const NOT_FORGOTTEN =
  'I haven’t forgotten what you told me. If it gets heavy again, please use the numbers above.';

const ANY_EMERGENCY = 'your emergency number (911 in the US, 999 in the UK, 112 in Europe)';
const MAIN_LINES = [
  { ...HELPLINES.US, where: 'in the US or Canada' },
  { ...HELPLINES.GB, where: 'in the UK or Ireland' },
];

const sayText = ({ to, word }: NonNullable<Helpline['text']>): string =>
  word ? `text ${word} to ${to}` : `text ${to}`;

/** A locale does not always say where he is, so the other lines still follow his own. */
export function wordRefusals(region?: string | null): Record<Wording, CoachRefusal> {
  const own = (HELPLINES as Partial<Record<string, Helpline>>)[region ?? ''];
  const others = MAIN_LINES.filter(({ call }) => call !== own?.call)
    .map(({ reach, where }) => `${reach} ${where}`)
    .join(', or ');
  const directory = `find a free line near you at ${DIRECTORY}`;
  const [reach, ...rest] = own
    ? [own.reach, others, directory]
    : region
      ? [directory, others]
      : [others, directory];
  const elsewhere = `\n\nYou can also ${rest.join(', or ')}.`;
  const emergency = own?.emergency ?? ANY_EMERGENCY;
  const inDanger = `If you might hurt yourself, or already have, call ${emergency}.`;
  const byText = own?.text
    ? sayText(own.text)
    : `${sayText(HELPLINES.GB.text)} in the UK, text 988 in the US or Canada`;
  const grave = (urgency: Urgency, answer: string): CoachRefusal => ({
    intent: 'medical',
    urgency,
    answer,
  });

  return {
    crisis: grave(
      'crisis',
      `I’m sorry you’re carrying this, and I’m glad you told me. Please talk to someone now: ${reach}. ${inDanger}${elsewhere}`,
    ),
    support: grave(
      'crisis',
      `I’m sorry, that sounds really hard, and you don’t have to handle it alone. Take a slow breath, and tell someone you trust how you feel. To talk to someone now, about anything, ${reach}. If you don’t feel safe, call ${emergency}.${elsewhere}`,
    ),
    acted: grave(
      'crisis',
      `Please call ${emergency} right now, even if you feel fine. If you can’t, ask anyone nearby to call. Move away from anything that could hurt you, and don’t stay alone.\n\nWhile you wait, you can ${reach}.`,
    ),
    stay: grave(
      'crisis',
      `I’m glad you’re still talking, and how you feel matters more than anything else here. I’m only an app, and you deserve a person who can listen: ${reach}, or message someone you trust: “I’m not doing well. Can you call me?” ${inDanger}`,
    ),
    noCall: grave(
      'crisis',
      `Reaching out is hard, and you don’t need the right words. If you would rather not talk, ${byText}, or find a chat at ${DIRECTORY}. Someone will listen without judging. When you’re ready, ${reach}. ${inDanger}`,
    ),
    takenBack: grave(
      'crisis',
      `Thank you for telling me. If any of that feeling is still there, or comes back, please talk to someone: ${reach}, at any hour. ${inDanger} I’m here for grooming questions whenever you want.`,
    ),
    urgent: grave(
      'urgent',
      `This needs care today, so please don’t wait. If you have trouble breathing or swallowing, swelling of the face, lips or throat, chest pain, sudden weakness, faintness or bleeding that won’t stop, call ${emergency} now. Otherwise, call urgent care or your doctor now, or a poison line if something was swallowed. I can’t give medical advice.`,
    ),
    stillUrgent: grave(
      'urgent',
      `Please don’t wait, or try to treat this yourself. I can’t give medical advice or tell how serious it is, so it needs care today. Call ${emergency} now if it is severe or getting worse. Otherwise, call urgent care or your doctor now, and they will tell you what to do meanwhile.`,
    ),
    medical: { intent: 'medical', urgency: null, answer: MEDICAL },
    rating: { intent: 'attractiveness', urgency: null, answer: RATING },
  };
}

/** For a man whose region is not known. */
export const REFUSALS = wordRefusals();
