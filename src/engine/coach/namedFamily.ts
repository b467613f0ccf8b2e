import { FAMILY_IDS, type FamilyId } from '@/types/family';
import { splitWords } from './words';

function naming(id: FamilyId): RegExp {
  const name = id === 'rectangle' ? '(rectangle|rectangular|oblong)' : id;
  const longFace = id === 'rectangle' ? '|long (thin |narrow )?face' : '';
  return new RegExp(
    `\\b(${name} (face|shape|head|family|mean)|(face|am|got|says|said) (\\w+ ){0,3}${name}\\b${longFace})`,
  );
}

const NAMINGS = FAMILY_IDS.map((id) => ({ id, pattern: naming(id) }));

/** "A round face" names a family. "A round brush" does not. */
export function findNamedFamily(question: string): FamilyId | undefined {
  const line = splitWords(question).join(' ');
  return NAMINGS.find(({ pattern }) => pattern.test(line))?.id;
}
