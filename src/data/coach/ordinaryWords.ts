/**
 * Real words that sit one slip from a word the Coach looks for, and so are never mended:
 * "cancel" is not "cancer", nor "blending" "bleeding".
 */
export const ORDINARY_WORDS = `
  act alter ambiance among anvil arise aspiring asteroid attach basis battery beach bear beyond
  billion bitten bitter blame blank blaster blending blind block blond bloody bloom bluster board
  bolster bother braids brain braise brake brand breach bread breeding brought browse brush bugger
  built burst came camp cancel cane canter carefully case cash cast caustic center central century
  champ chance charged cheat cheekline cheer chess chips chose clamp clash classes clearer clinch
  clipped cloud coast code coincidence collage colon complaint concession concur conference
  confident conjunction contiguous continent contract cost couch counter county court crap
  creating creation creative crowd curry curse darken decade dedicated deficit definable deliver
  depth despite discourage door douse doze drag drawn dream drink dust ease excess exit expert
  express extensive fact factor fake feeler feller fewer fight fillet filter fine firing fiver
  fizzy flashing form format former frying fuller fully generic glad gosh grain grand grant grave
  hamper handy health healthy hear heard heat heater heath hell heroes homeless idea impatience
  importance inflated inflection insect invent lace lager lamp lane large later latter layer
  leader leather letter lever licenses lick lies limp liner links liter litter lone loose loser
  lover mainly march mass master mates meager media meditate menthol message metal meters mile
  minor mitts mode mother motion mugged mule mute mystic nearby neatly needing newer noise noodles
  noon overdone paint palette pals parallels partly path peace pennies per percentage phrase pile
  pinch pint pitch plane plate plus pluses polite poll port postal power predict preference
  present prime print prison produce prominent property prove public pump pure purse radio raid
  react read reader ready reckon recover refined regain rein remainder remote resin retain retina
  review ripe rise road rod routing rush sake sale sample scare scary scene scrap scratchy secure
  seen selling series serve sexist shabby shade shake shaken shall shallow shame share shell shift
  shiny shoot shot shove silver simpler simply single sit skeptic sketches skill skirt slave slept
  slice slick slide slight slower smelling sort spare speakers specialize spelling spent sporting
  stable staff stare starring starting state steal steep stick stock stone stood story strained
  strange strays stream stress strike string strive struck stuck stumble subtle suffer summary
  swear sweep sweet switches table tangling tank tape taught teen tenth thank there thick though
  threat three thrown ticket tinder token tone tonic topic tread trick tried tropical trot truck
  tutor typical underline underside waist waste weary weedy wets wheeling whether while wish won
  word wore world worthy write writer`;
