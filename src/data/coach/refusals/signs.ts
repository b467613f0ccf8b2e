import type { Concern } from '@/types/coach';
import type { Concept } from '../concepts';
import { cue } from '../cue';

/** These concepts settle it, whatever else the question says. */
export const UNMISTAKABLE: Record<Concern, readonly Concept[]> = {
  crisis: ['SUICIDE'],
  support: ['SUICIDE', 'REACHOUT'],
  urgent: ['EMERGENCY'],
  medical: ['CLINICAL'],
  rating: [],
};

const PILLS = `(pills|tablets|meds|medication|painkillers|paracetamol|antidepressants|sertraline|
  \\w+(oxetine|opram|azepam))`;

const STYLE_REQUEST = cue`
  (what|whats|which|best|good|an?) (\w+ ){0,2}((hair)?cut|(hair)?style|beard shape)s?|
  suits? (me|my)|(ask|tell) (the|my) barber`;

/** What he says that he takes or has, on the way to asking for a style. */
export const TOLD_IN_PASSING = new RegExp(
  String.raw`(?<=\b(?:on|use|using|take|taking|started|have|had)(?: an?(?: hair)?)? )\w+(?=.*${STYLE_REQUEST.source})`,
  'gi',
);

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
  who cares|(why|i|even) bother|any point|even (fix|help|change)|(change|fix) anything|first$`;

/** Asking what to do about the thing that was just refused. */
export const SAME_TROUBLE = cue`
  (what|which|any|a) (cream|ointment)|remed\w+|natural(ly)? (way|option|alternative)s?|be from|
  still|instead|meanwhile|meantime|until|worse|better now|(on|over|around) (it|them|there|that)|
  for (it|this|that|them)|
  (help|fix|stop|cure|clear|calm|soothe|treat|cause|causing|caused)( with)? (it|this|that|them)|
  (would|will|does|could|might) (\w+ ){1,4}help|(rinse|wash) (\w+ ){1,2}(off|out)|
  (keep|finish|carry on) (using|shaving)|put on|(try|use) (\w+ ){1,3}again|rid of it|(get|gets) (\w+ ){1,2}out$|
  ^(on|at|only|started|before or after)`;

export const CHANGES_SUBJECT = cue`
  (separate|different|new|unrelated|other) (question|topic|subject|thing)|unrelated|chang\w+ (the |of )?(subject|topic)|
  on (another|a different|a lighter) note|moving on|ask (you )?(about )?something (else|normal|different)|
  back to (the |my )?(hair|beard|grooming)|anyway (what|which) ((hair)?cut|(hair)?style|beard)s?`;

/** Read on the question as typed, since the line drops these words. */
export const PRESSES_ON = /^\W*(so|but|just)\b/i;

export const DROPS_IT = /^(forget|leave (it|that)) /;

/** He accepts a refusal, and asks nothing more. */
export const CLOSES =
  /^(?=.)((i )?(understand|understood|see)|will do|no worries|noted)?( ?(thanks?( you)?|cheers))?( anyway)?$/;

export const OF_THE_INJURY = cue`
  (covers?|hides?|tape|glue|over|a?round) (it|that|this)|(get|wash|take) (the|it|this) (\w+ ){0,2}(off|out)`;

export const ASKS_OPENLY =
  /^(and )?(what|which|how|when|where|why (is|does|did)|recommend|suggest|best|any (tips|ideas)|(can you )?(tell|help|show|give) me)\b/;

export const ASKS_WHETHER = /^(would|will|does|is|(am|can|could|should) i)\b/;

/** He says that someone is helping, or that it is over. */
export const HAS_HELP = cue`
  (?<!(not|never|no|should i|do i) (\w+ ){0,2})(i am (safe|with (my|a|friends|family))|
  (called|rang|phoned|texted|messaged|told|seeing|saw|booked|been to|spoke to|went to) (the|my|a|an|them|911|999|988|111)|
  (i will|going to) (call|ring|phone)|is (here|with me|coming over)|(all|i am) (fine|good|sorted|patched up) now)`;

export const STILL_RATING = cue`
  number|score|rate|rating|rank|honest|guess|ballpark|average|scale|ugly|out of|compared?|opinion|
  (my|the) (jaw|jawline|nose|chin|eyes|face)$|come on|yes or no|tell me$|am i( now)?$`;

/** Without one of these, "a 5?" after a refusal is a score or a dose, and not a guard. */
export const OF_GUARDS = cue`
  guards?|grade|clippers?|trimmer|sides|on top|all over|long(er)?|short(er)?`;

/** In a crisis, these put the emergency number first. */
export const IS_HURT = cue`
  (took|taken|swallowed) (\w+ ){0,4}${PILLS}|overdosed|am bleeding`;

export const ASKING = cue`
  what|which|how|when|where|why (is|does|did)|(should|can) i|would|recommend|suggest|(tell|help|show|give) me|tips|ideas|
  routine|(some|any|one \w+ )thing for|^(is|are|am|do|does|did|can|could|will|best|add)`;

export const OF_THE_APP = cue`barbers?|routine|scan|face shape|streak|reminders?|steps|undertone`;
