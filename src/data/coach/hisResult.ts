import type { Him } from '@/types/coachKnowledge';
import type { Swatch } from '@/types/guidance';
import { GAP_WORDS } from '../evidenceWords';
import { families } from '../families';
import { palettes } from '../palettes';
import { listWords, uncapitalize } from '../phrases';
import { WEAKNESS_WORDS } from '../scanWords';
import { evennessWords, shineWords, SKIN_FOOTER } from '../skinWords';
import { FAMILY_SHAPES } from './familyAdvice';
import { paragraphs, say } from './sentences';

const nameAll = (list: readonly Swatch[]): string =>
  listWords(
    list.map(({ name }) => name.toLowerCase()),
    'and',
  );

export function tellFamily({ facts: { face, nearFamilyId }, family }: Him): string {
  const near = nearFamilyId ? `, close to ${families[nearFamilyId].name}` : '';
  return say(
    face
      ? `Your styling family is ${families[face.familyId].name}${near}.`
      : 'You don’t have a styling family yet. A scan in good light will give you one.',
    family && `${families[family].name} is for faces that are ${FAMILY_SHAPES[family]}`,
    family && families[family].description,
  );
}

export function tellAbstention({ facts: { abstained } }: Him): string {
  const words = abstained?.weakness && WEAKNESS_WORDS[abstained.weakness];
  return say(
    'A scan abstains when its photos are not reliable enough, instead of guessing. It says nothing about your face, and doesn’t use up a free scan.',
    words
      ? say('Here is what happened last time.', words.cause, ...words.changes)
      : 'Dim light and movement are the usual causes, so scan again facing a window.',
  );
}

function tellGap(tab: 'skin' | 'color', { facts: { gaps } }: Him): string | undefined {
  const gap = gaps?.[tab];
  return gap && `Your latest scan has no ${tab} result. ${GAP_WORDS[gap]}`;
}

export const tellGaps = (him: Him): string =>
  paragraphs(
    tellGap('skin', him),
    tellGap('color', him),
    'Haircut and Beard need Medium or High confidence. Skin needs High and moderate light, and Colors needs High and neutral light. A new scan by a window, with lamps off, is the best way to get both.',
  );

export function tellSkinSteps({ facts: { skin } }: Him): string | undefined {
  if (!skin) return undefined;
  const suggestions = [shineWords[skin.shine], evennessWords[skin.evenness]].flatMap(
    (words) => words.suggestions,
  );
  const steps = suggestions.map(({ title }) => `“${title}”`);
  return `Your skin result suggests these steps: ${listWords(steps, 'and')}.`;
}

export function tellSkin(him: Him): string {
  const { skin } = him.facts;
  if (!skin)
    return (
      tellGap('skin', him) ??
      'You have no skin result yet. It takes a scan with High confidence, in soft, even light.'
    );
  const [shine, evenness] = [shineWords[skin.shine], evennessWords[skin.evenness]];
  const where = skin.shineZones.length > 0 ? ` on your ${listWords(skin.shineZones, 'and')}` : '';
  return paragraphs(
    `Shine: ${uncapitalize(shine.name)}${where}. ${shine.meaning} Tone: ${uncapitalize(evenness.name)}. ${evenness.meaning}`,
    tellSkinSteps(him),
    SKIN_FOOTER,
  );
}

export function tellBestColors(him: Him): string {
  const { coloring } = him;
  if (!coloring)
    return say(
      'Navy, teal, soft white and mid gray work on nearly everyone.',
      tellGap('color', him) ??
        'For a palette of your own, take a scan in even daylight: it needs High confidence and neutral light.',
    );
  const { summary, best } = palettes[coloring.undertone][coloring.depth];
  return `With a ${coloring.undertone} undertone, your colors are ${nameAll(best)}. ${summary} They count most near your face.`;
}

export function tellCarefulColors({ coloring }: Him): string {
  return say(
    coloring
      ? `With a ${coloring.undertone} undertone, go carefully with ${nameAll(palettes[coloring.undertone][coloring.depth].caution)}.`
      : 'Neons, and shades very close to your own skin, are the ones most likely to wash you out. A scan in daylight gives you your own list to avoid.',
    'Nothing is banned: wear them below the waist, or with a better color at the collar.',
  );
}
