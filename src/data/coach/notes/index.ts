import type { Notes } from '@/types/coachKnowledge';
import type { CareId } from '../care';
import { BEARD_NOTES } from './beard';
import { HAIR_NOTES } from './hair';
import { SKIN_NOTES } from './skin';

export const CARE_NOTES: Partial<Record<CareId, Notes>> = {
  ...HAIR_NOTES,
  ...BEARD_NOTES,
  ...SKIN_NOTES,
};
