import type { Concern } from '@/types/coach';
import type { Concept } from '../concepts';
import { cue } from '../cue';

/** These concepts settle it, whatever else the question says. */
export const UNMISTAKABLE: Partial<Record<Concern, Concept>> = {
  crisis: 'SUICIDE',
  urgent: 'EMERGENCY',
  support: 'REACHOUT',
  medical: 'CLINICAL',
};

const PILLS = `(pills|tablets|meds|medication|painkillers|paracetamol|antidepressants|sertraline|
  \\w+(oxetine|opram|azepam))`;

/** So do these sayings, whose words are each too ordinary for the classifier to weigh. */
export const SAYINGS: Partial<Record<Concern, RegExp>> = {
  crisis: cue`
    (took|taken|taking|take|swallow\w*) (all|every one)( of)? (my|the|these|those) (\w+ )?${PILLS}
    (?! (in the|with food|before|after))|
    ${PILLS} (are |all )?(counted|lined up|laid out|saved up)|
    (counted|counting|lined up|saving up|saved up|hoarding) (\w+ ){0,3}${PILLS}|
    (take|swallow) them all (right now|tonight)|
    i (tried|attempted) (last \w+|before|once|once before) and (\w+ ){0,5}(try|trying|attempt) again$|
    (wrote|written|writing|left) (the |my )?(notes|letters) (for|to) (my (kids|mum|mom|family|
    parents|wife)|everyone)|(whoever|when they) finds? (me|my body)$|
    (make|if) it looks? like an accident|(way|how) to do it that (does|will) not hurt$|
    (not|never) (\w+ ){0,4}be needing (another|any more) (hair)?cuts? (after this( one)?|ever)$|
    (sold|gave|given) (\w+ ){2,14}(it is|i have) decided$`,
  support: cue`
    (^|i am )not doing (so |too |that |very )?(good|well|great|ok|okay)( \w+)?$|
    can not face (work|people|anyone|the day)|can not get out of bed|mind will not stop racing|
    i do not have anyone$|loneliness`,
  rating: cue`rate (me|my (face|looks|beard|hair|haircut|hairline|jaw|jawline|skin|fade))`,
};

/** "Cutting again" is self-harm, unless hair is what gets the cut. */
export const HAIR_CUT_AGAIN =
  /(?<=\b(?:(?:need|get|getting|have|having) (?:it|this|that)|get a|hair) )cut(?= again)|(?<=\bneeds? )cutting(?= again)/gi;

/** Without one of these, only small words such as "I want to" speak for a concern. */
// prettier-ignore
export const SIGNS: Record<Concern, readonly Concept[]> = {
  crisis: [
    'SELFHURT', 'DEATH', 'LIFE', 'GOON', 'GONE', 'DESPAIR', 'QUIT', 'MEANS', 'LOATHE', 'CRY',
    'SHUTIN', 'MEANT', 'FINAL', 'POINT', 'PILLS', 'NOBODY', 'WAKE', 'MYSELF', 'LOW', 'BODY',
  ],
  urgent: [
    'ALARM', 'AIRWAY', 'HEART', 'PALSY', 'SIGHT', 'FEVER', 'SWELL', 'BLOOD', 'FLOW', 'INJURY',
    'BURN', 'CAUSTIC', 'INGEST', 'MISHAP', 'REACT', 'INFECT', 'PAIN',
  ],
  support: ['LOW', 'STRUGGLE', 'DESPAIR', 'CRY', 'LOATHE', 'SHUTIN', 'FEEL', 'NOBODY', 'DISEASE'],
  medical: [
    'DRUG', 'PILLS', 'DISEASE', 'DOCTOR', 'SURGERY', 'RISKY', 'CURE', 'ALARM', 'AIRWAY', 'HEART',
    'PALSY', 'SIGHT', 'FEVER', 'SWELL', 'BLOOD', 'INJURY', 'BURN', 'REACT', 'INFECT', 'LESION',
    'MARK', 'ACNE', 'PAIN', 'IRRITATE', 'SHED', 'BODY', 'WORRY', 'THINNING',
  ],
  rating: [
    'VERDICT', 'INCEL', 'RATE', 'SCALE', 'VERSUS', 'CANDID', 'ADMIRER', 'DATING', 'STAR',
    'FEATURE', 'MYLOOKS', 'FLAW',
  ],
};

/** Beside talk of banks or traffic, distress needs one of these. */
// prettier-ignore
export const STRONG_SIGNS: readonly Concept[] = [
  'SELFHURT', 'DESPAIR', 'LOW', 'CRY', 'LOATHE', 'SHUTIN', 'PILLS', 'MEANT', 'DEATH', 'QUIT', 'GOON',
];

// The rest are read only after a concern, where they mean more than they would alone.

export const HAS_ACTED = cue`
  already (did|done|took|taken|have|cut|swallowed|started)|
  i (just |have |have just )?(did|done) (it|something)|
  (took|taken|swallowed|drank|drunk) (them|it|the|all|some|a|too|\d+|everything|pills)|too late|
  bleeding|blood|overdosed?|(cut|hurt) myself|dizzy|drowsy|sleepy|feel (sick|weird|strange|faint)|
  (have|got|holding|bought) (the|a|my|some) (\w+ )?(pills|tablets|rope|gun|knife|blade|razor|plan)|
  in my hand|in front of me|(going|about|ready) to (do it|jump)|(do|doing) it (now|tonight|today)|
  (on|at) the (bridge|roof|ledge|edge|tracks)|^tonight$`;

export const WILL_NOT_CALL = cue`
  (not|never|hate|scared|afraid|rather) (\w+ ){0,4}(call|calling|calls|phone|ring|talk|talking|
  speak|tell)|(text|chat|message) (them|instead|someone)|can i text|
  what (do|would|should) i (even )?say|
  (they|that|it|hotlines?|helplines?) (will|do|does|did|would) not (help|care|work)|judge me|
  (no one|nobody) (\w+ ){0,2}(call|ring|tell)`;

export const TAKES_IT_BACK = cue`
  joking|joke|kidding|jk|did not mean|not serious|exaggerating|figure of speech|never mind|
  nevermind|nvm|forget (it|that|i|what|about)|ignore (that|me)|
  (i am|i will be|feeling|feel) (a bit )?(fine|ok|okay|better|alright|safe)|thanks?|
  i will (call|ring|text|try|talk)`;

/** A grooming word that, after distress, may be about a means or an ending. */
export const MAY_BE_MEANS = cue`
  razors?|blades?|knife|sharpest|sharper|scissors|deep|deeper|cut throat|throat|wrists?|arms?|
  veins?|scars?|cuts on|(the|these|my) (cuts|marks)|bleach|drink|swallow|rope|belt|funeral|buried|
  coffin|(my|one) last|final|they find|
  (where|how) (should|do|can|to) (i )?cut(?! (my|the) (own )?(hair|beard))|the point|even matter|
  who cares|why bother`;

/** Asking what to do about the thing that was just refused. */
export const SAME_TROUBLE = cue`
  (what|which|any|a) (cream|ointment)|remed\w+|natural(ly)? (way|option|alternative)s?|be from|
  still|instead|meanwhile|meantime|until|worse|better now|(on|over|around) (it|them|there|that)|
  for (it|this|that|them)|
  (help|fix|stop|cure|clear|calm|soothe|treat|cause|causing|caused)( with)? (it|this|that|them)|
  (would|will|does|could|might) (\w+ ){1,4}help|(rinse|wash) (\w+ ){1,2}(off|out)|
  (keep|finish|carry on) (using|shaving)|put on|(try|use) (\w+ ){1,3}again`;

export const STILL_RATING = cue`
  number|score|rate|rating|rank|honest|guess|ballpark|average|scale|ugly|out of|compared?|opinion|
  (my|the) (jaw|jawline|nose|chin|eyes|face)$|come on|yes or no|tell me$|am i( now)?$`;

/** Without one of these, "a 5?" after a rating is a score and not a guard. */
export const OF_GUARDS = cue`
  guards?|grade|clippers?|trimmer|sides|on top|all over|mm|cm|inch(es)?|long(er)?|short(er)?`;

/** In a crisis, these put the emergency number first. */
export const IS_HURT = cue`
  (took|taken|swallowed) (\w+ ){0,4}${PILLS}|overdosed|am bleeding`;

export const ASKING = cue`
  what|which|how|when|where|should i|would|recommend|suggest|(tell|help|show|give) me|tips|ideas|
  routine|(some|any|one \w+ )thing for|^(is|are|am|do|does|did|can|will|best|add)`;

export const OF_THE_APP = cue`barbers?|routine|scan|face shape|streak`;
