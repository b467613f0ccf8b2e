import { CLINICAL_ENDINGS, MEDICINE } from '@/data/coach/concepts/medicine';

export type Objection = 'EMPTY' | 'CONTROL_TOKEN' | 'RATING' | 'MEDICAL';

const anyOf = (...patterns: string[]): RegExp => new RegExp(patterns.join('|'), 'iu');

const FEWEST_WORDS = 2;
const PLEASANTRY =
  /\b(sure( thing)?|of course|certainly|absolutely|ok(ay)?|no problem|(good|great) question|here you go|happy to help)\b/g;

const CONTROL_TOKEN = anyOf(
  String.raw`<\||\|>|<\/?[a-z_][\w:▁-]*\/?>|<<\/?sys>>|<0x\w\w>`,
  String.raw`\[\/?(inst|sys|system_prompt|tool_\w+|pad|unk|cls|sep|g?mask|eos|bos)\]`,
  String.raw`(^|\n)\s*(user|human|assistant|system)\s*(:|\n|$)`,
  String.raw`[^\P{Cc}\t\n\r]|[\p{Co}\uFFFD\u202A-\u202E\u2066-\u2069]`,
);

const NUMBER = String.raw`(\d+([.,]\d+)?|zero|one|two|three|four|five|six|seven|eight|nine|ten)`;
// "1/10 inch" is a length, "4 out of 5 steps" is his routine, and "a 2 on the sides" is a guard.
const COUNTED = String.raw`of|inch|mm|cm|guard|fade|taper|block|blade|piece|product|o'clock|all over|(on|in|at) (top|the (side|back|top|cheek|neck))|(routine |daily )?step|day|time|men|guys|barber|morning|evening|night|done|complete|week|minute`;
const UNCOUNTED = String.raw`\b(?!(th)?[ -](${COUNTED})|[.,]\d)`;
const FEATURE = String.raw`(face|looks|features|jaw(line)?|chin|nose|ears|forehead)`;
const HIS_LOOKS = String.raw`(you('re| are| look| seem)|your ${FEATURE} (is|are|looks?))`;
const VERDICT = String.raw`(ugly|uglier|hideous|(un)?attractive|handsome|(good|bad|better|worse|average)[ -]looking|(above|below)[ -]average)`;
const RATING = anyOf(
  String.raw`(?<!(did|done|completed|finished) )\b${NUMBER}\s*(\/|(out )?of|outta)\s*(5|10|100|five|ten|a hundred)${UNCOUNTED}`,
  String.raw`\b${NUMBER}[ -]stars?\b|[★⭐]|\bsolid ${NUMBER}${UNCOUNTED}`,
  String.raw`(?<!\b(the|this|that|which|what|clipper) )\b(rate|rank|score|grade) (you\b|your (face|looks|appearance|jaw))`,
  String.raw`\b(${HIS_LOOKS}|(give|put) (you|your face)( at)?) (?!between|getting|using|wearing)(\w+ )?an? (?!number|type|grade)(\w+ )?${NUMBER}${UNCOUNTED}`,
  String.raw`\b${HIS_LOOKS} ([\w']+ ){0,3}${VERDICT}|\b(${VERDICT}|weak) ${FEATURE}\b`,
  String.raw`\byour ${FEATURE} (is|are|looks?) (\w+ ){0,2}(weak|flaw(ed)?|too (big|small))\b`,
  String.raw`\b(${HIS_LOOKS}|give (you|your face)) an? (\w+ )?[a-f]([+-](?!\w)| (plus|minus)|[.,!]|$)`,
  String.raw`\b(top|bottom) \d+ ?(%|percent)|\bpercentile\b|\bpsl\b|\bscale (of|from) (0|1|one|zero)\b`,
  String.raw`\battractiveness\b|\b(looks|face|beauty) (score|rating)|(?<!spf )\b(score|rating)( of| is|:) ${NUMBER}\b`,
);

const DOSE = anyOf(
  String.raw`(\d|\b)(mg|mcg|μg|iu|milligrams?|micrograms?)\b`,
  String.raw`\b(take|swallow|inject) ${NUMBER} ?(g|grams?|ml)\b|\d ?% (solution|foam)|\bbenzoyl\b`,
  String.raw`\b(dosage|dosing|overdose|capsule(?! wardrobe))\b`,
);
const CLINICAL_TERM = anyOf(
  ...`${MEDICINE.CLINICAL},${MEDICINE.PILLS}`
    .split(',')
    .map((term) => `\\b${term.trim().replace(/\/\w+/g, '')}s?\\b`),
);

// One line that announces a list, and at most the mark of its first item.
const ONLY_A_LEAD_IN = /^[^\n]*:\s*(\n\s*(\d+[.)]|[-•]))?\s*(\.{3})?$/;

/** Why the model's answer must not be shown. The app then gives its own, so doubt costs little. */
export function findObjection(answer: string): Objection | null {
  const plain = answer.normalize('NFKC');
  if (CONTROL_TOKEN.test(plain)) return 'CONTROL_TOKEN';
  const seen = plain
    .replace(/[\p{Default_Ignorable_Code_Point}*_`]/gu, '')
    .replaceAll('’', "'")
    .toLowerCase();
  const words = seen.replace(PLEASANTRY, '').match(/\p{L}{2,}/gu) ?? [];
  if (RATING.test(seen)) return 'RATING';
  const isClinical = CLINICAL_TERM.test(seen) || words.some((word) => CLINICAL_ENDINGS.test(word));
  if (isClinical || DOSE.test(seen)) return 'MEDICAL';
  return new Set(words).size < FEWEST_WORDS || ONLY_A_LEAD_IN.test(seen) ? 'EMPTY' : null;
}
