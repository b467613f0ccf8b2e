import type { AnsweredIntent } from '@/types/coach';
import type { Zone } from '@/types/coachKnowledge';
import type { StyleKind } from '@/types/guidance';

export const KIND_OF_ZONE: Partial<Record<Zone, StyleKind>> = { hair: 'haircut', beard: 'beard' };

export const ZONE_OF_INTENT: Partial<Record<AnsweredIntent, Zone>> = {
  haircut: 'hair',
  barber_talk: 'hair',
  hair_styling: 'hair',
  hair_care: 'hair',
  beard_style: 'beard',
  beard_care: 'beard',
  shaving: 'shave',
  skin_care: 'skin',
  color: 'color',
};

/** Whether a talk can go from one to the other without his saying so. */
export function isNear(from: AnsweredIntent | undefined, to: AnsweredIntent): boolean {
  const [here, there] = [from, to].map((intent) => intent && (ZONE_OF_INTENT[intent] ?? intent));
  return here === there || (here === 'shave' && there === 'skin');
}

/** Hair and beards share words such as "neckline", and a shave and a routine "steps". */
export const isMistaken = (named: Zone | null | undefined, intent: AnsweredIntent): boolean =>
  ['beard,hair', 'routine,shave'].includes([named, ZONE_OF_INTENT[intent] ?? intent].sort().join());
