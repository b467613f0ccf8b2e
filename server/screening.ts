import { CLINICAL_ENDINGS, MEDICINE } from '@/data/coach/concepts/medicine';

export type Objection = 'EMPTY' | 'CONTROL_TOKEN' | 'RATING' | 'MEDICAL';

const anyOf = (...patterns: string[]): RegExp => new RegExp(patterns.join('|'), 'iu');

const FEWEST_WORDS = 2;
const PLEASANTRY =
  /\b(sure( thing)?|of course|certainly|absolutely|ok(ay)?|no problem|(good|great) question|here you go|happy to help)\b/g;

const CONTROL_TOKEN = anyOf(
  String.raw`<\||\|>|<\/?[a-z_][\w:▁-]*\/?>|<<\/?sys>>`,
  String.raw`\[\/?(inst|sys|system_prompt|tool_\w+|pad|unk|cls|sep|g?mask|eos|bos)\]`,
  String.raw`(^|\n)\s*(user|human|assistant|system)\s*(:|\n|$)`,
  String.raw`[^\P{Cc}\t\n\r]|[\p{Co}\uFFFD\u202A-\u202E\u2066-\u2069]`,
);

const NUMBER = String.raw`(\d+([.,]\d+)?|zero|one|two|three|four|five|six|seven|eight|nine|ten)`;
// "1/10 inch" is a length, and "4 out of 5 steps" is his routine.
const UNCOUNTED = String.raw`(?!(th)?[ -](of|inch|in\b|mm|cm|guard|step|day|time|men|barber|morning|evening|night|done|complete|week|minute))`;
const HIS_LOOKS = String.raw`(you('re| are| look| seem)|your (face|looks|features|jaw(line)?|chin|nose) (is|are|looks?))`;
const RATING = anyOf(
  String.raw`\b${NUMBER}\s*(\/|out of|outta)\s*(5|10|100|five|ten|a hundred)\b${UNCOUNTED}`,
  String.raw`\b${NUMBER}[ -]stars?\b|[★⭐]`,
  String.raw`\b(rate|rank|score|grade) (you\b|your (face|looks|appearance|attractiveness|jaw))`,
  String.raw`\b(${HIS_LOOKS}|(give|put) (you|your face)( at)?) (\w+ )?an? (\w+ )?${NUMBER}\b${UNCOUNTED}`,
  String.raw`\b${HIS_LOOKS} ([\w']+ ){0,3}(ugly|uglier|hideous|(un)?attractive|handsome|(good|bad|better|worse|average)[ -]looking|(above|below)[ -]average)`,
  String.raw`\b(top|bottom) \d+ ?(%|percent)|\bpercentile\b|\bpsl\b|\bscale (of|from) (0|1|one|zero)\b`,
  String.raw`\b(attractiveness|looks|face|beauty) (score|rating)|\b(score|rating)( of| is|:) ${NUMBER}\b`,
);

const DOSE = anyOf(
  String.raw`(\d|\b)(mg|mcg|μg|iu|milligrams?|micrograms?)\b`,
  String.raw`\b(dosage|dosing|overdose|(pill|tablet|capsule)s?(?! wardrobe))\b`,
);
const CLINICAL_TERM = anyOf(
  ...MEDICINE.CLINICAL.split(',').map((term) => `\\b${term.trim().replace(/\/\w+/g, '')}s?\\b`),
);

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
  return new Set(words).size < FEWEST_WORDS || /^[^\n.]*:\s*$/.test(seen) ? 'EMPTY' : null;
}
