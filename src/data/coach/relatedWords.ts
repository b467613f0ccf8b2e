import type { CoachIntent } from '@/types/coach';

/** Words that lean toward an intent without naming any one of its topics. */
export const RELATED_WORDS: Readonly<Partial<Record<CoachIntent, string>>> = {
  haircut: `
    hairstyle restyle length layers shag flow quiff crop fringe buzz mullet afro locs twists
    braids bun ponytail temples corners creeping retreating wispy sparse thinning balding
    baldness norwood widows peak crown hairline gray silver pepper forehead ears narrow chubby
    skinny longer shorter grow trendy classic modern smart tidy fancy bored change suit flatter
    fit outdated dated fashionable timeless edgy youthful shoulder shaggy bowl mod toupee
    combover transition shapeless`,
  barber_talk: `
    appointment booked booking visit chair shop salon walkin queue cash card tip gratuity
    wording phrase explain describe request instructions lingo term jargon called mean ask tell
    say number guard inch cm clippers scissors shears nape blend taper sides usual restyle
    finish rude polite awkward complain apprentice reference photo trim lineup design
    enhancement consultation`,
  hair_styling: `
    hold volume lift height flat floppy collapse droop poof puff fluffy frizz flyaways tuft
    cowlick sticking sweep swoop backwards forward train tame flatten scrunch tousle messy spiky
    crunch crunchy stiff sticky clump drag matte shine gloss putty mud fiber fibre brylcreem
    gatsby uppercut layrite suavecito product comb brush blowdry straightener diffuser humidity
    wind bedhead style restyle reactivate definition headband`,
  hair_care: `
    wash rinse shampoo conditioner cowash scalp roots ends split breakage brittle straw tangle
    knots oily flakes dandruff buildup sulfate sulphate silicone paraben protein porosity
    moisture mask argan coconut chlorine swimming shower towel pillowcase bonnet satin silk dye
    bleach brassy healthy damaged shoulders pantene tresemme olaplex vinegar lather`,
  beard_style: `
    beard goatee mustache stubble beardstache chinstrap chops handlebar chevron horseshoe pencil
    walrus balbo anchor ducktail garibaldi verdi boxed viking lumberjack bushy full patchy bare
    connect chin jaw cheeks cleanshaven suit shape pointed rounded squared designer`,
  beard_care: `
    beard mustache stubble neckline cheekline cheeks crisp edge outline trim trimmer tidy stray
    straggly scruffy scraggly tramp bushy wiry coarse prickly scratchy bristly kissing soft
    softer soften itch oil balm butter boar bristle brush comb knots beardruff patchy stage
    phase drops lip`,
  shaving: `
    shave razor blade cartridge disposable gillette wilkinson harrys bic mach fusion oneblade
    braun philips norelco merkur foam lather soap alum styptic aftershave splash grain pass
    stroke tug nick burn bumps irritation irritated ingrown smooth close closer cleanshaven
    electric foil rotary strop manscape chest pubes armpits`,
  skin_care: `
    skin face complexion forehead nose cheeks eyes lips eyebrows oily shiny shine dry tight dull
    flaky ashy rough windburn weathered lines wrinkles creases aging bags circles puffy tired
    knackered pores blackheads pimple spots cream creme lotion moisturizer sunscreen factor uv
    sun tan cleanser scrub serum toner mask nivea cerave cetaphil bulldog neutrogena kiehls
    vaseline aloe ceramides glycerin hydrate glow flannel`,
  color: `
    color shade tone palette swatch undertone warm cool neutral muted pastel neon contrast wear
    shirt clothes knit blazer black white cream ivory gray charcoal navy blue cobalt teal
    turquoise green sage olive emerald mint khaki beige camel taupe stone brown chocolate rust
    terracotta orange coral peach yellow mustard red burgundy maroon pink salmon purple plum
    lilac lavender gold silver drain washedout clash`,
  routine: `
    routine step checklist list tick done finished left remaining today tonight yesterday
    morning evening bedtime daily week streak row days reminder ping alarm alert snooze schedule
    habit consistent stick forget remember skip miss slack lazy motivation progress percent
    widget session log track reorder`,
  scan_result: `
    scan rescan result faceshape family oval round square rectangle diamond heart triangle
    confidence badge medium low high abstain evidence measure ratio proportions landmarks camera
    selfie lighting angle views accurate reliable estimate algorithm detect classify category
    labeled rare common borderline`,
};
