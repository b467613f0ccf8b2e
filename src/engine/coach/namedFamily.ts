import { FAMILY_IDS, type FamilyId } from '@/types/family';
import { compilePhrases, toLine } from './phrases';

function naming(id: FamilyId): RegExp {
  const name = id === 'rectangle' ? 'rectangle/rectangular/oblong' : id;
  const phrases = `${name} face/shape/head/family/mean, face/am/got/says/said * ${name}`;
  return compilePhrases(
    id === 'rectangle' ? `${phrases}, long face, long thin/narrow face` : phrases,
  );
}

const NAMINGS = FAMILY_IDS.map((id) => ({ id, pattern: naming(id) }));

/** "A round face" names a family. "A round brush" does not. */
export function findNamedFamily(stems: readonly string[]): FamilyId | undefined {
  const line = toLine(stems);
  return NAMINGS.find(({ pattern }) => pattern.test(line))?.id;
}
