import type { TopicGroup } from '@/types/coachKnowledge';
import { BARBER_TERMS } from './barberTerms';
import { BARBER_VISITS } from './barberVisits';
import { BEARD_GROWING } from './beardGrowing';
import { BEARD_STYLES } from './beardStyles';
import { BEARD_TRIMMING } from './beardTrimming';
import { COLORS } from './colors';
import { CUTS_BY_FACE } from './cutsByFace';
import { CUTS_BY_HAIR } from './cutsByHair';
import { HAIR_CARE } from './hairCare';
import { CHOOSING_A_CUT } from './haircuts';
import { HAIR_PRODUCTS } from './hairProducts';
import { HAIR_TECHNIQUE } from './hairTechnique';
import { OCCASIONS } from './occasions';
import { FINISHING_TOUCHES, SMALL_TALK, THE_APP } from './other';
import { ROUTINE } from './routine';
import { SCAN_RESULT } from './scan';
import { SHAVING_KIT, SHAVING_TECHNIQUE } from './shaving';
import { SKIN_APPEARANCE, SKIN_BASICS } from './skin';

export const TOPIC_GROUPS: readonly TopicGroup[] = [
  CHOOSING_A_CUT,
  CUTS_BY_FACE,
  CUTS_BY_HAIR,
  OCCASIONS,
  BARBER_TERMS,
  BARBER_VISITS,
  HAIR_PRODUCTS,
  HAIR_TECHNIQUE,
  HAIR_CARE,
  BEARD_STYLES,
  BEARD_TRIMMING,
  BEARD_GROWING,
  SHAVING_TECHNIQUE,
  SHAVING_KIT,
  SKIN_BASICS,
  SKIN_APPEARANCE,
  COLORS,
  ROUTINE,
  SCAN_RESULT,
  THE_APP,
  FINISHING_TOUCHES,
  SMALL_TALK,
];
