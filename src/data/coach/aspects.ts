import type { Aspect } from '@/types/coachKnowledge';
import { cue } from './cue';

const BARBER = '((the|my|a|your) )?(new )?(barbers?|hairdresser|stylist|him|them|guy)';
const MODAL = '(do|does|should|would|will|can|could|shall|am|is|are)';

/** In this order, and each takes its words away from those after it. */
export const ASPECT_CUES: Readonly<Record<Aspect, RegExp>> = {
  meanwhile: cue`
    (what (\w+ ){1,7})?(meantime|meanwhile|until then|in between|till then|for now|while (it|
    i) (grows|wait|am waiting|is growing|grow it))`,
  ask: cue`
    (how|what) (exactly )?(${MODAL} (i|you)|to|i should|i)( \w+){0,3} (ask|say|tell(?! if| when| whether)|
    describe|explain|order|request|word|phrase)( for)?|
    (tell|say to|say at|explain to|ask|show) ${BARBER}|(to|i) ask for|asking for|^ask for|
    (exact |barber |the )?(words|script|wording|instructions)|what is it called|(?!for them)for ${BARBER}$`,
  fails: cue`
    (did|does|do|is|has) not (work|help)(ing|ed)?|(already )?tried (that|it|this|those|all)|
    (already|always) do (that|this)|keeps? happening|still (get|gets|getting|happens|there)|
    no difference|now what|what now|(?<!not )(mess|messed|screw|screwed) (it |that )?up|goes wrong|too (high|far)|
    if i (hate|do not like|regret) it`,
  else: cue`
    (what|anything|something|which) else|(any )?(other|more|different) (options?|ideas?|ones?|
    suggestions?|choices?|styles?|cuts?|haircuts?|beards?|colors?)|(any )?others|alternatives?|
    another( one| option)?$|(some|any)thing (a bit |a little )?(different|similar|close|like (it|that))|any more$|
    (do not|not) (like|want|love|fancy|keen on|into|feeling|a fan of) (any of )?(those|them|these|
    that|it|either)(?! (to|too|so|that))|none of (those|them|these)|hate (all of )?(those|them)|
    what (\w+ ){0,4}instead$|what (would|does|will) then`,
  avoid: cue`
    (what|which|any|anything|ones?|styles?|cuts?|haircuts?|beards?|colors?)(?= (\w+ ){0,4}(avoid|
    stay away|steer clear))|avoid$|stay away( from)?|steer clear( of)?|worst|
    should (i not|not i)( get| wear| do| grow)?|i should not (get|wear|do|grow|have)|
    (?<=(what|which) (\w+ ){0,2})(do|does|would|will) not suit`,
  diy: cue`
    (?<!what (\w+ ){1,5}|\bstyl(e|ing) (\w+ ){0,2})((do|cut|trim|shape|maintain|keep) )?((it|that|this) )?(up )?(by )?(myself|
    yourself|at home|on my own)|diy|can my (wife|girlfriend|gf|missus|partner|mum|mom|dad|brother|
    friend) (do|cut)|my own|(without|need|go to) (a|the) (barber|salon)`,
  cost: cue`
    costs?|price|prices|pricey|expensive|cheap(er|est)?|budget|
    how much (is(?! too| enough)|are|will it be|should i (spend|pay))`,
  lasts: cue`
    how long (${MODAL} (\w+ ){1,4}|(\w+ ){1,3}${MODAL} )(last|stay|hold)|how many \w+ ${MODAL} (\w+ ){1,3}stay|(?<!make \w+ )lasts? longer|stretch it|hold up for|
    grows? out (better|nice\w*|well|faster|slower)|
    (will|would|does|do) (\w+ ){1,3}last( me)?( (\w+ ){1,3}(weeks?|months?|fortnight)| long|$)|
    how (fast|quick(ly)?|soon) (does|do|will|would) (\w+ ){1,4}grown? out|
    how (long|many \w+) (\w+ ){1,3}get out of|
    how long (before|until) (\w+ ){1,3}grows out|how long ${MODAL} i (keep|leave) (them|_+) in`,
  often: cue`
    (how )?often|(how )?(frequently|regularly)|
    how many (times|(weeks|days)(?! (is|for|of|to|growth|ahead|in advance|before (the|my|should|do)))|shaves|uses)|
    (every|each) (other |single )?(day|morning|night|week|wash)|(every|each) time$|
    (still )?need (to get )?(it )?(cut|trimmed|trims)$|(daily|weekly)(?! _)|
    (once|twice|times) (a|per) (day|week|month)|
    (how long )?between (\w+ )?(cuts|trims|haircuts|visits|washes|shaves)|(when|how long|
    how soon) (\w+ ){0,6}(go back|redone|redo(ing)?|recut|again$|next (cut|trim|one|visit)|
    needs? (a )?(cut|trim)\w*)|touch ups?|reapply|top it up|
    (on|apply it) again|^(and )?trims$`,
  effort: cue`
    upkeep|(high |low |much )?maintenance|(hard |easy |difficult )?(to )?maintain(ing)?|
    (hard|easy|difficult) to (keep|style|manage|look after|do)|keep (it |that )?up$|
    (much |lot of )?effort|(much|lot of|hard) work|is (it|that) (hard|easy|difficult)$|
    (look after|take care of|care for)|downsides?|drawbacks?|(pros and )?cons|the catch|faff|
    hassle|
    how (long|much time|many minutes) (\w+ ){0,6}(morning|to style)|
    (?<!\bstyl(e|ing) (\w+ ){0,2})at home|keep (\w+ ){1,3}(looking )?(neat|tidy|sharp|fresh|good|clean)`,
  time: cue`
    how long (\w+ ){0,4}(take|takes|until|till|til|before|wait)( to)?( grow)?|
    how long (${MODAL} i (need|have) )?to (grow|get|see|reach)|how many months|
    how much time|be back (by|in time)|
    how many (days|weeks) (is|for|of|to|growth)|(is )?long enough|(?<=is (it|that) )enough(?= for|$)|
    how (soon|fast|quickly)|
    when (will|would|do|should) (i|it) (see|notice|stop|start(?! using)|work|be|go away|end|fill)|
    (see|notice) (a |any )?(results?|difference)|time to grow|how far (away|off)|
    (will|does) (it|that) (ever )?(stop|go away|pass|get better)|how long( for)?$|
    how long (do|should) i (leave|keep(?! it$)|give|wait)|how long to (a|an)(?= _)|grow (it|that|one)( out| in)?$`,
  length: cue`
    how (long|short)|length ?wise|(what|which) (\w+ )?(lengths?|numbers?|guards?|grade|setting|
    size)( (\w+ ){1,5}(trimmer|clippers))?|in (grades|guards|numbers|mm|inches|cm|centimet\w+|metric)$|
    (?<=_ )(guard|length|setting)s?$|how many (mm|inches|cm|millimeters)|how much (length|hair)|
    (about|on|for|with|and) the (sides|top|back)$|what (kind of |type of )?fade (with|for|goes)`,
  amount: cue`how much|how many (drops|sprays|pumps|squirts)|(what )?amount|using too much`,
  why: cue`
    why( not)?|how come|how so|what is the reason|what (causes|is causing|makes you say)|what for|
    are you sure|what is wrong with (it|that)`,
  need: cue`
    (?<!what )(do|would|will) i (even |still )?(need|have to)(?! to)|what is the point|necessary|
    any good|worth (it|using|buying)|needed|(can i|i can) (skip|bin|ditch|drop)|^skip|does (it|that) matter|
    (?<=(does|do|will|would) _+ )help$`,
  when: cue`
    ^when|when (${MODAL}|to|it is time)|(in the )?mornings? or (at |in the )?(night|evening)|
    night or (in the )?(morning|day)|am or pm|before or after|after or before|(what|which) order|
    (wet|damp|dry) or (wet|damp|dry)|(goes|comes|go on|which|_) first|how far (ahead|in advance)|
    (at night|in the morning|before bed)( too| as well)?$|(on|in) (wet|damp|dry)( hair|$)|
    (go|goes|put it) on (before|after|first|last)`,
  which: cue`
    products?|what ${MODAL} (i|you) (use|buy|put|need|look for)|what to (use|buy|put|look for)|
    (what|which) (kind|type|sort|brand|tool)s?( of)?|what is (a )?(good|decent)|safest|with what|
    what(?= _+ ${MODAL} i (use|buy|get|need))|^what(?= _)|
    what(?= (hair ?)?(cut|style|beard|facial hair)s?\b)|what (should|do|can|could) i (get|try|do with(?! it| that| them))|
    which(?! way| side| direction)( ones?)?|recommend\w*|suggest\w*|best(?! way| man)|switch to|
    options|ideas|what (would|do) you (pick|choose|go)`,
  suit: cue`
    suits?( me)?|suited|suitable|works? (for|on|with)( me)?|
    (would|will|does|could) (\w+ ){1,4}(still )?work|flatter\w*|
    looks? (any )?(good|bad|ok|okay|alright|nice|stupid|weird|silly|right|better|decent)|
    pull (\w+ ){0,3}off|get away with|
    (good|bad|right|ok|okay|fine|alright) (for|on|with|idea|choice|fit|option|match|shout|call)|
    (for|on) me|
    fits? (me|my)|
    (?<!how )(should|can|could|shall) i (still |even )?(get|have|wear|try|go|grow|do|rock|keep|
    pick|choose)( for| with)?|(thinking|think) (of|about)|too \w+ for|enough for|considering|
    should i (stay|stick)|thoughts on|(i )?want (to (get|try|grow) )?(a|an)|yes or no|on my list|
    in my palette`,
  how: cue`
    how (exactly )?(${MODAL} (i|you)|to)( style| use| apply| wear| do| put| get| make| keep)?|^how$|
    (best|good|right|proper|easiest) way( to)?|walk me (through|thru)|where do i (start|begin)|
    what (should|do) i do with|styling|style (it|that|them)|(any )?(tips|advice)|technique|step by step|steps`,
  what: cue`
    what (exactly |even )?(is|are)|what (does|do) (\w+ ){1,4}(do|mean|look like)|
    tell me( a bit)?( more)?( about)?|more (about|on|details?|info)|describe|explain|looks? like|
    go on|show me|can i see|what do you mean|do not (understand|get it)|^more$`,
};

export const ASPECTS = Object.keys(ASPECT_CUES) as Aspect[];

const FIGURE = cue`\d+|daily|weekly|once|twice|minutes?|days?|weeks?|months?`;

/** How to tell that a sentence answers an aspect. */
export const ANSWER_SIGNS: Partial<Record<Aspect, RegExp>> = {
  often: cue`every|daily|weekly|once|twice|times a`,
  ask: cue`ask|tell|say`,
  diy: cue`barber|salon|yourself|at home`,
  lasts: FIGURE,
  time: cue`minutes?|days|weeks?|months?`,
  length: cue`mm|cm|inch(es)?|number \d`,
  amount: cue`amount|drops|percent|sprays`,
  when: cue`before|after|morning|night|damp|dry`,
  why: cue`since|because|so|comes from`,
};
