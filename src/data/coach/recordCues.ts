import { cue } from './cue';

const VISIT = '((hair ?)?cut|(beard )?trim|visit|appointment|fade)';

export const NOTEBOOK_CUES = {
  due: cue`
    (am i|i am) (over)?due|^overdue|
    (when|how long) (is|until|till|before|should|do|will) (\w+ ){0,4}next ${VISIT}|
    ${VISIT} (is )?(over)?due|^next ${VISIT}$|
    (do i need|time for|due for) (a|an|another|my next) ${VISIT}( yet| soon| now)?$|
    when (should|do) i (need to )?(book|see my barber|go to the barbers?)( again| next)?$`,
  last: cue`
    (what|which) (\w+ ){0,2}did (i|he|we|they|my barber) (get|have|ask|do|use|go|say|write|note|
    give)(?! (\w+ ){0,2}(wrong|today|scan|yesterday))|(was|is|about|since|were|show|me|of|
    like) my (last|previous|latest|most recent) ${VISIT}(?! (was|is) )|^(my )?last ${VISIT}$|
    when did i (last )?(get|have|go|see|cut|trim)|since i (last )?(had|got|went)|
    who (cut|did) my hair|who (was|is) my barber|(what|which) (\w+ ){0,2}i (got|had|asked for) last|
    my barbers name|my notes?|notes? for next time|same as last time|haircut (history|log)`,
  card: cue`
    (?<!(make|edit|change|share|send|to) )my (barber |saved |own )?card(?! (was|is not|got|
    details))|my (saved|kept|chosen|current) (look|cut|style)$|what is my look`,
};

export type NotebookPage = keyof typeof NOTEBOOK_CUES;

const ROUTINE = '(?:my |the )?(?:morning |evening |night |daily )?(?:routine|list|checklist|steps)';

/** Its first group that matched is what to add. */
export const ADDING = new RegExp(
  String.raw`\b(?:add|put|include) (.+?) (?:(?:to|in|into|on) ${ROUTINE}|as a step)|\badd a step (?:for|to|called) (.+)|^(?:can you |yes |and )?add (.+)|\bremind me to (.+)`,
);

export const CHECKING = cue`
  (did|have) i (?!lose|break|miss any)|is (\w+ ){1,3}(due|done|ticked|in my routine|on my list)|
  when is (\w+ ){1,4}(due|next)|when is my next|
  (do i|am i) (have|need|supposed|due|meant) to (\w+ ){1,4}(today|tonight)|
  do i have (\w+ ){1,3}in my routine`;
