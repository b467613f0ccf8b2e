/**
 * Real words that sit one slip from a word the Coach looks for, and so are never mended:
 * "cancel" is not "cancer", nor "blending" "bleeding".
 */
export const ORDINARY_WORDS = `
  absolutely act actually add alice alike along also alter ambiance among angle anvil arise aspiring
  asteroid attach ballet basically basis battery beach bear bets beyond billion bind bitten bitter
  blame blank blaster blending blind blink block bloke blond bloody bloom bluster board bolster
  bother braids brain braise brake brand breach bread breeding brought browse brush bugger built
  burst busy button came camp cancel cane canker canter capsule carefully case cash cast cater
  caustic center central century champ chance charged cheat cheekline cheer chess chips choose
  chose chucked clamp clash classes clearer clinch clipped closer cloud clumpy coast code
  coincidence coke collage collapse collapses colon complaint completely complexity concession
  concur conference confident conjunction constant contiguous continent contract cost couch
  counted counter country county course court crap creating creation creative crowd curry curse
  darken decade dedicated deficit definable delicious deliver depth derive despite develop
  discourage does door douse doze drag drawn dream drink driven driver drove dust ease err excess
  exit expert express extensive fact factor fake farther faster feeler feller fewer fields fight
  fillet filter fine firing fiver fizzy flashing forgot form format former frying fuller fully
  gain generic glad gosh grain grand grant grave grind grown hamper handy health healthy hear
  heard heat heater heath hell heroes homeless idea impatience importance imposes inflated
  inflection insect instance intentional invent joins just lace lager lamp lane large later latter
  layer leader leather letter lever licenses lick lies limp liner links liter literally litter
  lone loose loser lovely lover lower mainly march mass master mates meager media meditate menthol
  mess message metal meters mile minister minor mistaken misuse mitts mode mother motion mugged
  mule musketeer mute mystic nearby neatly needing newer noise noodles noon occasion operations overall
  overdone paint palette pals parallels partly path peace pence pennies per percentage phrase
  piece pile pinch pint pitch plane plate please plus pluses polite poll pool port postal power
  predict preference present prime print prison produce prominent property propose prove public
  pump pure purse putt quietly quite radio raid raise react read reader ready really reckon
  recover refined regain rein remainder remained remote reserve resident resin retain retina
  review ripe rise road rod routing rush sake sale sallow same sample scare scary scene scope
  scrap scratchy seats secure seen selling series seriously serve sexist shabby shade shake shaken
  shall shallow shame share shell shift shiny shoot shot shove sigh silver simpler simply single
  sit skeptic sketches skill skirt slave slept slice slick slide slight slower smelling sock sole
  sort spare speak speakers specialize spelling spent sporting stable staff stare starring
  starting state steal steep stick stock stone stood store story strained strange strays stream
  stress strike string strive stronger struck stuck stuff stumble subtle suffer summary surfer
  swear sweaty sweep sweet switches table tack tangling tank tape taught teen tenth thank there
  thick though threat three thrown ticket tinder token tone tonic topic totally trace traces trail
  tread trick tried tropical trot truck trunk tuck tutor typical underline underside vague very
  vice waist waited waste watch weary weedy wets wheeling whether while whose windows winning wish
  won word wore world worthy write writer`;
