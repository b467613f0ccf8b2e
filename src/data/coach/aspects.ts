import type { Aspect, Zone } from '@/types/coachKnowledge';
import { cue } from './cue';

const BARBER = '((the|my|a|your) )?(new )?(barbers?|hairdresser|stylist|him|them|guy)';
const MODAL = '(do|does|should|would|will|can|could|shall|am|is|are)';

/** In this order, and each takes its words away from those after it. */
export const ASPECT_CUES: Readonly<Record<Aspect, RegExp>> = {
  meanwhile: cue`
    (what (\w+ ){1,7})?(meantime|meanwhile|until then|till then|for now|while (it|i) (grows|wait|
    am waiting|is growing|grow it))`,
  ask: cue`
    (how|what) (exactly )?(${MODAL} (i|you)|to|i should)( \w+){0,3} (ask|say|tell(?! if| when| whether)|
    describe|explain|order|request|word|phrase)( for)?|
    (tell|say to|say at|explain to|ask|show) ${BARBER}|(to|i) ask for|asking for|^ask for|
    (exact |barber |the )?(words|script|wording|instructions)|what is it called|for ${BARBER}$`,
  fails: cue`
    (did|does|do|is|has) not (work|help)(ing|ed)?|(already )?tried (that|it|this|those|all)|
    (already|always) do (that|this)|keeps? happening|still (get|gets|getting|happens|there)|
    no difference|(mess|messed|screw|screwed) (it |that )?up|goes wrong|too (high|far)|
    if i (hate|do not like|regret) it`,
  else: cue`
    (what|anything|something|which) else|(any )?(other|more|different) (options?|ideas?|ones?|
    suggestions?|choices?|styles?|cuts?|haircuts?|beards?|colors?)|(any )?others|alternatives?|
    another( one| option)?$|something different|any more$|(do not|not) (like|want|love|fancy|
    keen on|into|feeling|a fan of) (any of )?(those|them|these|that|it|either)|
    none of (those|them|these)|hate (all of )?(those|them)|what (\w+ ){0,4}instead$|
    what (would|does|will) then`,
  avoid: cue`
    (what|which|any|anything|ones?|styles?|cuts?|haircuts?|beards?|colors?)(?= (\w+ ){0,4}(avoid|
    stay away|steer clear))|avoid$|stay away( from)?|steer clear( of)?|worst|
    should (i not|not i)( get| wear| do| grow)?|
    (?<=(what|which) (\w+ ){0,2})(do|does|would|will) not suit`,
  diy: cue`
    ((do|cut|trim|shape|maintain|keep) )?((it|that|this) )?(up )?(by )?(myself|yourself|at home|
    on my own)|diy|my own|(without|need|go to) (a|the) (barber|salon)`,
  cost: cue`costs?|price|prices|pricey|expensive|cheap(er|est)?|budget|how much (is|are|will it be)`,
  lasts: cue`how long ${MODAL} (\w+ ){1,4}(last|stay|hold)`,
  often: cue`
    (how )?often|(how )?(frequently|regularly)|how many (times|weeks|days|shaves|uses)|
    (every|each) (other |single )?(day|morning|night|week|time|wash)|(daily|weekly)(?! _)|
    (once|twice|times) (a|per) (day|week|month)|
    (how long )?between (\w+ )?(cuts|trims|haircuts|visits|washes|shaves)|(when|how long|
    how soon) (\w+ ){0,6}(go back|redone|redo|recut|(cut|trim|trimmed|it) again|needs? (a )?(cut|
    trim)\w*)|touch ups?`,
  effort: cue`
    upkeep|(high |low |much )?maintenance|(hard |easy |difficult )?(to )?maintain(ing)?|
    (hard|easy|difficult) to (keep|style|manage|look after|do)|keep (it |that )?up$|
    (much |lot of )?effort|(much|lot of|hard) work|is (it|that) (hard|easy|difficult)$|
    (look after|take care of|care for)|
    how (long|much time|many minutes) (\w+ ){0,6}(morning|to style)|
    keep (it|that|them) (looking )?(neat|tidy|sharp|fresh|good|clean)`,
  time: cue`
    how long (\w+ ){0,4}(take|takes|until|till|til|before|wait)( to)?( grow)?|
    how long (${MODAL} i (need|have) )?to (grow|get|see|reach)|how many months|(is )?long enough|
    how (soon|fast|quickly)|
    when (will|would|do|should) (i|it) (see|notice|stop|start|work|be|go away|end|fill)|
    (see|notice) (a |any )?(results?|difference)|time to grow|how far (away|off)|
    (will|does) (it|that) (ever )?(stop|go away|pass|get better)|how long( for)?$|
    grow (it|that|one)( out| in)?$`,
  length: cue`
    how (long|short)|(what|which) (\w+ )?(lengths?|numbers?|guards?|grade|setting|size)|
    how many (mm|inches|cm|millimeters)|how much (length|hair)|
    (about|on|for|with|and) the (sides|top|back)$|what (kind of |type of )?fade (with|for|goes)`,
  amount: cue`how much|how many (drops|sprays|pumps|squirts)|(what )?amount`,
  why: cue`
    why( not)?|how come|how so|what is the (point|reason)|what (causes|is causing|makes you say)|
    what for|(do|would|will) i (even |still )?(need|have to)(?! to)|necessary|
    worth (it|using|buying)|can i skip|does (it|that) matter|are you sure|
    what is wrong with (it|that)`,
  when: cue`
    ^when|when (${MODAL}|to)|(in the )?mornings? or (at |in the )?(night|evening)|
    night or (in the )?(morning|day)|am or pm|before or after|after or before|(what|which) order|
    (wet|damp|dry) or (wet|damp|dry)|(goes|comes|go on|which) first|
    (at night|in the morning|before bed)( too| as well)?$|(on|in) (wet|damp|dry) hair`,
  which: cue`
    products?|what ${MODAL} (i|you) (use|buy|put|need|look for)|what to (use|buy|put|look for)|
    (what|which) (kind|type|sort|brand|tool)s?( of)?|what is (a )?(good|decent)|with what|
    which( ones?)?|recommend\w*|suggest\w*|best|options|ideas|what (would|do) you (pick|choose|go)|
    any good`,
  suit: cue`
    suits?( me)?|suited|suitable|works? (for|on|with)( me)?|
    (would|will|does|could) (\w+ ){1,4}(still )?work|flatter\w*|
    looks? (any )?(good|bad|ok|okay|alright|nice|stupid|weird|silly|right|better|decent)|
    pull (\w+ ){0,3}off|get away with|
    (good|bad|right|ok|okay|fine|alright) (for|on|with|idea|choice|fit|option|match)|(for|on) me|
    fits? (me|my)|(should|can|could|shall) i (still |even )?(get|have|wear|try|go|grow|do|rock|keep|
    pick|choose)( for| with)?|(thinking|think) (of|about)|considering|thoughts on|
    (i )?want (to (get|try|grow) )?(a|an)|yes or no|on my list|in my palette`,
  how: cue`
    how (exactly )?(${MODAL} (i|you)|to)( style| use| apply| wear| do| put| get| make| keep)?|^how$|
    styling|style (it|that|them)|(any )?(tips|advice)|technique|steps`,
  what: cue`
    what (exactly |even )?(is|are)|what (does|do) (\w+ ){1,4}(do|mean|look like)|
    tell me( a bit)?( more)?( about)?|more (about|on|details?|info)|describe|explain|looks? like|
    go on|show me|can i see|what do you mean|do not (understand|get it)|^more$`,
};

export const COMPARING = cue`or|versus|differences?|different|differ|better|compared?|than|same as`;

/** The first that fits is the question's zone. */
export const ZONE_CUES: Readonly<Record<Zone, RegExp>> = {
  beard: cue`beards?|facial hair|stubble|mustache|whiskers`,
  hair: cue`hair ?(cut|style|do)s?|hair|(?<!(i|to) )cuts?|curls|scalp`,
  color: cue`colors?|palette|shirts?|clothes`,
  shave: cue`shav(e|ing)|razors?`,
  skin: cue`skin|face(?! shape)`,
};

/** Said before the question proper. */
export const PREAMBLE =
  /^((ok|okay|k|cool|nice|great|good|thanks|thank you|cheers|hm+|ah|oh|um|so|well|right|yeah|yes|yep|no|nah|alright|anyway|but|wait|sorry|got it|fair enough|fine|sounds good|makes sense|perfect|sweet|hey|hello|yo|ugh|damn|then|now) )+/;

/** It goes on from the last question without asking it again. */
export const CARRYING_ON =
  /^(and )?(what about|how about|what if|same (for|question|with)|even (with|if|in|for|when|on)|i meant?|and|or|for|with|in|if)\b/;

export const POINTING = cue`
  (?<!(is|worth) )it(?! is (\w+ )?(to|that))|is it(?! (\w+ ){1,2}(to|if|that) \w+ \w+)|
  (that|this)( one| cut| style| haircut| beard| look| color)|
  that(?! (\w+s|will|would|do|can|is|are|i|work|suit|look|go|stick|hide|make)\b)|^that|
  this(?! (morning|week|weekend|evening|app|month|year))|those|these|them|they|
  (get|grow|use|need|want|for|of) one$|either|both|which one`;

export const PLACES: readonly (readonly [place: number, RegExp])[] = [
  [-2, cue`(second|next) (to )?last( one)?`],
  [-1, cue`(the )?(last|final|bottom) (one|option|style|suggestion)|the last$|the latter`],
  ...['first|top|former', 'second', 'third', 'fourth', 'fifth'].map((nth, at) => {
    const count = `(${at + 1}|${['one', 'two', 'three', 'four', 'five'][at]})`;
    const bare = nth.replace('|top', '');
    return [
      at,
      cue`
        (the )?(${nth}) (one|option|pick|choice|cut|haircut|beard|style|suggestion)|
        the (${bare})(?! (time|day|week|month|few|place|thing|step|pass|two|2))|^(${bare})$|
        (${bare})(?= (or|and|versus) (the )?(second|third|last))|(?<=(or|and|versus) )(${bare})$|
        (?<!\ba )(number|option|no) ${count}(?! (guard|on|all|or|sides))|^${count}$`,
    ] as const;
  }),
];

/** What he would like more of, when he asks for another style or chooses among some. */
export const LEANINGS = {
  easier: cue`
    easier|easiest|simpler|simplest|quicker|quickest|lazy|(low|lower|lowest|less|least|no|zero|
    minimal) (\w+ )?(maintenance|upkeep|effort|work|styling|fuss|hassle)|
    too much (work|effort|upkeep|maintenance)|something easy`,
  shorter: cue`shorter|shortest|too long|(something|anything) short`,
  longer: cue`
    longer|longest|too short|(something|anything) long|keeps? (some |the |more |my )?length`,
  smarter: cue`
    professional|smart(er|est)?|formal|office|corporate|conservative|classic|safe(r|st)|for work|
    interview|job|bank`,
  bolder: cue`
    bold(er|est)?|edg(y|ier)|daring|modern|trend(y|ier)|interesting|boring|stands? out|fun`,
};

export type Leaning = keyof typeof LEANINGS;
