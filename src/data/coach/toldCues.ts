import { FAMILY_IDS, type FamilyId } from '@/types/family';
import type { Undertone } from '@/types/guidance';
import type { Answer, HairProfile } from '@/types/hairProfile';
import { cue } from './cue';

/** Something that he says of himself. */
export type Told =
  | { [Topic in keyof HairProfile]: `${Topic}:${Answer<Topic>}` }[keyof HairProfile]
  | `family:${FamilyId}`
  | `undertone:${Undertone}`;

const NOT_OF_BEARD = String.raw`(?<!(beard|mustache|stubble|cheeks) (\w+ ){0,3})`;
const NOT_BEARD = String.raw`(?! (\w+ )?(beard|mustache|stubble|facial|cheeks))`;
const HAIR_IS = String.raw`(hair|mine|it) is (\w+ ){0,2}`;

const OTHER_NAMES: Partial<Record<FamilyId, string>> = {
  rectangle: '|rectangular|oblong',
  triangle: '|triangular|pear',
};

/** "A round face" names a family. "A round brush" does not. */
function namingFamily(id: FamilyId): [Told, RegExp] {
  const name = `(${id}${OTHER_NAMES[id] ?? ''})`;
  const longFace =
    id === 'rectangle' ? '|long (thin |narrow )?faces?|(?<=face is (\\w+ ){0,2})long' : '';
  return [
    `family:${id}`,
    cue`
      ${name}( shaped?)? (faces?|shape|head|family|mean)|
      (?<=(face|am|got|says|said|was|were) (\w+ ){0,3})${name}${longFace}`,
  ];
}

/** Of two that fill the same blank, the first wins. */
export const TOLD_CUES: readonly (readonly [Told, RegExp])[] = [
  ...FAMILY_IDS.map(namingFamily),
  ['texture:coily', cue`coily|kinky|4 [abc]|type 4|afro (textured )?hair|black (guy|man|men)`],
  ['texture:curly', cue`${NOT_OF_BEARD}(curly|curls|3 [abc] hair)${NOT_BEARD}`],
  ['texture:wavy', cue`wavy|2 [abc] hair`],
  ['texture:straight', cue`straight(?= (\w+ ){0,2}hair)|(?<=${HAIR_IS})straight|asian`],
  [
    'density:thin',
    cue`
      ${NOT_OF_BEARD}(thinning|thin(?! (face|it|out|lips|mustache))|
      (?<=getting )thinner)${NOT_BEARD}|fine(?= (\w+ )?hair)|(?<=hair is (\w+ ){0,2})fine|(?<!not )balding|
      going bald|losing (my )?(?=hair)|hair loss|minoxidil|finasteride`,
  ],
  ['density:thick', cue`${NOT_OF_BEARD}thick${NOT_BEARD}`],
  [
    'hairline:bald',
    cue`
      (?<=(am|gone|went|being|already|completely|fully|mostly|now) )bald(?! (spot|patch|at))|
      bald (guys?|man|men|on top)|nothing (left )?(up|on) top|no hair( left| on top)?$|
      ^bald(?! (spot|patch|fade|or))`,
  ],
  [
    'hairline:receding',
    cue`
      reced(ing|ed)(?! chin)( hairline)?|widows peak|
      hairline (\w+ ){0,2}(going|moving|creeping)( back)?|(high|bad|mature) hairline`,
  ],
  [
    'crown:thinning',
    cue`
    bald spot|(thin|thinning|bald|balding) (\w+ ){0,3}crown|crown (\w+ ){0,2}(thin|thinning)`,
  ],
  [
    'gray:some',
    cue`
    ${NOT_OF_BEARD}(going|gone|turning) gray|graying|(gray|silver)(?= hair)|salt and pepper`,
  ],
  [
    'beardGrowth:patchy',
    cue`
      patchy(?! (fade|skin|haircut))|(bare|thin|sparse|weak) cheeks|
      (not|barely) grow (\w+ ){0,3}cheeks`,
  ],
  [
    'beardGrowth:light',
    cue`
      (can not|barely|hardly) grow(?= (\w+ ){0,3}(beard|facial|much|one))|
      (light|sparse|wispy|thin|weak) (growth|(?=beard|facial))|peach fuzz|bum ?fluff|
      (?<=(beard|facial hair) is (\w+ ){0,2})(sparse|wispy|thin|light)`,
  ],
  ['neck:bumps', cue`(razor|get|gets|getting) bumps|ingrowns?`],
  ['length:buzzed', cue`(?<=${HAIR_IS})(buzzed|shaved)|buzzed (it|my)`],
  ['length:short', cue`(?<=${HAIR_IS})short|(?<=(have|got|from) )short(?= (\w+ )?hair|$)`],
  ['length:long', cue`(?<=${HAIR_IS})long(?! enough)|(?<=(have|got) )long(?= (\w+ )?hair)`],
  ...(['warm', 'cool', 'neutral'] as const).map((tone): [Told, RegExp] => [
    `undertone:${tone}`,
    cue`
      (?<!or )${tone} (undertones?|toned|skin)|(?<=i am (a )?)${tone}(?! (or|with))|
      (?<=colors (\w+ )?(with|for|suit) )${tone}$`,
  ]),
];

export const OF_HIMSELF = cue`
  i am|i have|i can not|i get|mine|my(?! (son|friend|brother|dad|boyfriend|husband|kid))`;
