// How a question leans on the conversation, or on a list of styles.
import type { Zone } from '@/types/coachKnowledge';
import { cue } from './cue';

export const COMPARING = cue`
  or|versus|differences?|different|differ|better|compared?|than|same as|above|over the`;

/** The first that fits is the question's zone. */
export const ZONE_CUES: Readonly<Record<Zone, RegExp>> = {
  beard: cue`beards?|facial hair|stubble|mustache|whiskers`,
  hair: cue`hair ?(cut|style|do)s?|hair|(?<!(i|to) )cuts?|curls|scalp`,
  color: cue`colors?|palette|shirts?|clothes`,
  shave: cue`shav(e|ing)|razors?`,
  skin: cue`skin|(?<!(better for|suits?|fits?|with) my )face(?! shape)`,
};

/** Said before the question proper. */
export const PREAMBLE =
  /^((ok|okay|k(?! pop)|cool|nice|great|good|thanks|thank you|cheers|hm+|ah|oh|um|so|well|right|yeah|yes|yep|no(?! (beard|\d))|nah|alright|anyway|but|wait|sorry|got it|fair enough|fine|sounds good|makes sense|perfect|sweet|hey|hello|yo|ugh|damn|then|now|sick|bet|class|sound|lovely|dude|man|bruh|lmao|haha|gotcha|sure|also|nice one|never mind|nvm|whatever|aight|ight|kk|go on then|(different|new|another|separate|unrelated|last|quick) (q|question|topic)|one more thing|on another note|changing the subject|meanwhile(?= how)) )+/;

/** And after it. */
export const POSTAMBLE =
  /( (then|though|man|dude|lmao|haha|innit|yeah|right|exactly|anyway|thanks|cheers|roughly|or nah))+$/;

const HELPER = '(is|are|am|do|does|did|can|could|should|shall|would|will)';

export const OPENS_ASKING = new RegExp(
  String.raw`^((and|or|so|like|just|please) )*((what|which|how|why|where|any|anything|tips|give|show|tell|help|recommend|suggest|list|explain|walk|(i )?(just )?(want|need))\b|(when )?${HELPER} )`,
);

/** Where a question starts in the middle of a clause. */
export const ASKS_FROM = cue`
  (?<!\b(know|knows|sure|about|matter|of) )((what|which|how|why|where|when) (\w+ ){0,2}${HELPER}|
  how (to|often|long|much|many)|${HELPER} (i|it|that|there)|any (tips|advice|ideas))`;

/** It goes on from the last question without asking it again. */
export const CARRYING_ON =
  /^(and )?(what about|how about|what if|same (for|question|with)|even (with|if|in|for|when|on|after)|i meant?|and|or|for|with|in|if)\b/;

export const POINTING = cue`
  is it(?= (any )?(different|better|the same))|(?<!(is|worth) )it(?! is (\w+ )?(to|that))|is it(?! (\w+ ){1,2}(to|if|that) \w+ \w+)|
  (that|this)( one| cut| style| haircut| beard| look| color)|
  that(?! (\w+s|will|would|do|can|is|are|i|work|suit|look|go|stick|hide|make)\b)|^that|
  (?<=\b(would|will|does|could|can) )that|
  this(?! (morning|week|weekend|evening|app|month|year))|(those|these)(?! _)|them|they|
  (get|grow|use|need|want|for|of) one$|either|both|which one`;

export const PLACES: readonly (readonly [place: number, RegExp])[] = [
  [-2, cue`(second|next) (to )?last( one)?`],
  [
    -1,
    cue`(the )?(last|final|bottom) (one|option|style|suggestion)|the last$|the latter|
    the one at the (bottom|end)( of the list)?`,
  ],
  [1, cue`(?<=the first )(two|2)(?! (days|weeks|months))|second best`],
  ...['first|top|former', 'second', 'third', 'fourth', 'fifth'].map((nth, at) => {
    const count = `(${at + 1}|${['one', 'two', 'three', 'four', 'five'][at]})`;
    const bare = nth.replace('|top', '');
    return [
      at,
      cue`
        (the )?(${nth}) (one|option|pick|choice|cut|haircut|beard|style|suggestion)|
        the (${bare})(?! (time|day|week|month|few|place|thing|step|pass|two|2))|^(${bare})$|
        (${bare})(?= (or|and|versus) (the )?(second|third|last))|(?<=(or|and|versus) )(${bare})$|
        (?<!\ba )(number|option|no(?! one)) ${count}( (on|in|from) (that|the|your|my) list|
        (?! (guard|on|all|or|sides)))|^${count}$`,
    ] as const;
  }),
];

export const THE_MIDDLE_ONE = cue`(the )?middle one|the one in the middle$`;

/** What he would like more of, when he asks for another style or chooses among some. */
export const LEANINGS = {
  easier: cue`
    easier|easiest|simpler|simplest|quick(er|est)(?! to grow)|lazy|(low|lower|lowest|less|least|no|
    zero|minimal) (\w+ )?(maintenance|upkeep|effort|work|styling|product|fuss|faff|hassle)|
    too much (work|effort|upkeep|maintenance)|something easy|not be bothered|
    (no|zero) time|cheapest|not (have|need|want) to (touch|style|do anything)`,
  shorter: cue`
    shorter|shortest|(quick|fast)(er|est) to grow|(?<!not )too long|(something|anything) short`,
  longer: cue`
    (?<!(makes?|looks?|lasts?|fresh|sharp|stays?) (\w+ ){0,2})longe(r|st)|(?<!not )too short|(something|anything) long|
    keeps? (some |the |more |my )?length(?! on)`,
  smarter: cue`
    professional|smart(er|est)?|formal|office|corporate|conservative|classic|safe(r|st)|(for|at) work|
    interview|job|bank|tamer|subtler|toned down|less (extreme|bold|wild)`,
  bolder: cue`
    bold(er|est)?|edg(y|ier)|daring|modern|trend(y|ier)|interesting|boring|
    something that stands out|fun`,
};

export type Leaning = keyof typeof LEANINGS;

export const AMONG_THEM = cue`
  ^(and )?which (one|style|cut|beard|of|is|are|would|will|needs|takes|has|do you|should i|suits|
  works|looks)|^which$|^which \w+s (\w+ ){0,3}(better|best|more|most|less|least)$|
  (shortest|longest|easiest) one|(pick|choose) one|your (top )?(pick|favou?rite)|
  what would you (pick|choose|go)|(?<=(which|one|any|best|\w+est) )of (those|these|them|the two)|^of (those|these|them|the two)|
  what is the (difference|easiest|shortest|best one)`;

export const WANTS_ANOTHER = cue`
  something|anything|any|options?|(that is|they are|bit|all|way|sounds) too|^too|
  i (want|prefer|need)`;

export const WANTS_A_CHANGE = cue`
  (bored|sick|tired) (of|with)|(for|need|want|fancy) a change|had the same|what next`;

/** The style that he names is the change that he has in mind, not the one that he is tired of. */
export const HAS_ONE_IN_MIND = cue`
  thinking|considering|(what|how) about|(?<!what )(would|will|could) (an?|the|that|it)|
  (?<!what )should i (get|try|go|grow)`;

export const ON_TOP = cue`
  (\d+|one|two|three|four|five|six|seven|eight|inch(es)?|cm|mm) (long |left )?(on|up) (the )?top`;

export const OF_VISITS = cue`barbers?|chair|(hair)?cuts?|cutting|trim(s|med)?|redone|go back`;

/** He asks for a list in so many words. */
export const WHICH_STYLE = cue`
  (what|which) (kind of |type of |sort of )?((hair ?)?(cut|style)s?|beards?( styles?)?|
  facial hair)(?= (is|are|do|does|should|shall|would|will|can|could|suits?|works?|goes|for|fits|
  looks?|to|hides?|makes?)\b|$)|what (do|should|shall|can) i (even )?(get|go for)(?! (for|to|rid))|
  (top|best) (3|5|three|five)|need a (trim|cut|haircut) (\w+ ){0,4}(options|ideas)|
  what (can|should|do) i do with my hair$|(cut|style|beard) (ideas|options|suggestions|recs)|
  (give|show|list|recommend|suggest)( me)?( some| a few| a)? ((hair ?)?(cut|style)|beard)s?(?! (oil|balm|trimmer|wash|brush))|
  what is a (good|decent) (hair ?)?(cut|style)|anything i can pull off|mean for my (hair(cut)?|beard)$`;

export const WHAT_THEN = cue`
  ^(and )?what (can|could|should|would|do|does|will) (i |you )?(get|have|go|grow|suit|work|
  recommend|suggest)|^what (suits|works|is better|would be better)|
  ^what (would|should|does|will)( i| you)?$|what are my options`;

export const OF_HIS_PICKS = cue`which (one )?of my`;

export const OF_HIS_STYLE = cue`my (top|best|first|recommended|main) (pick|cut|haircut|style|beard)`;

/** "After shaving?" sets the product that it names beside the last one. */
export const AS_OBJECT = /^(and )?(before|after|with|over|under)\b|\bsame (day|time|night)\b/;

export const OF_ONE = cue`it|that|this`;

export const TRIMMING = cue`
  trim|shape|go from|cut (it|a|the)|keep (\w+ ){1,3}(length|tidy|neat|even)`;

export const STARTING = cue`(i|to) (get|start|begin)(?! (\w+ ){1,3}to\b)`;

export const OF_PRODUCTS = cue`products?|use|put|buy|need|stuff|tools?|with what|look for`;

export const REJECTING = cue`(not (want|like)|hate|without) (an? )?(fringe|fade|bangs)s?`;

export const OF_A_PART = cue`the (sides|top|back|front|cheeks|chin|mustache)`;

export const CHANGES_A_PART = cue`(longer|shorter) (on|at|up) (the )?(top|sides|back|front)`;

/** In "which is better for thin hair", the hair is not what he asks about. */
export const IN_PASSING =
  /^(?!.*\b(cuts?|haircuts?|styles?|beards)\b).*\b(for|with|on|in) (\w+ ){0,3}(hair|skin|face|beard)$/;

export const NOT_OF_STYLES = cue`
  products?|use|buy|put|skin|wear(?! (my|it|\w* ?glasses))|colors?|shav\w+|razors?|shirts?`;
