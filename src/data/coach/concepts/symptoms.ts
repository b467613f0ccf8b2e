import type { Concepts } from '@/types/coachKnowledge';

export const SYMPTOMS = {
  EMERGENCY: `
    can not breathe/breath/swallow, hard/struggling/unable/difficult to breathe/breath/swallow,
    trouble/difficulty/barely/hardly breathe/breathing/swallow, short/shortness of breath,
    throat closing, throat is closing, anaphylaxis, anaphylactic, epipen, chest pain, heart attack,
    unconscious, seizure, sepsis, ambulance, not stop bleeding, bleeding will not stop,
    chemical burn, swollen/swelled shut, vomiting/coughing blood`,
  ALARM: `
    wheeze, wheezy, gasp, choke, breathless, palpitations, fainted, pass/black out, collapsed,
    dizzy, dizziness, lightheaded, light headed, woozy, slurred, slurring, a stroke, paralyzed,
    paralysed, convulsing, unresponsive, drowsy, clammy, concussion, stitches, gush, spurt, gash,
    gaping, poison, septic, red streak/line, emergency room, urgent care, er, to/in/at/need a e,
    911, 999, electrocuted, room is spinning, delirious, disoriented, stiff neck, erection,
    lips/face blue, lips go/gone/going/turning/are blue,
    one/left/right side/half of my face/mouth/body, half my face, worst/severe/splitting headache,
    severe pain, allergic reaction, nosebleed, keel over, knocked out, knocked myself out,
    everything went black, tight chest/throat, feel/feeling/felt/going faint,
    face/mouth/smile is/has drooping/dropped/lopsided/numb, face went/gone numb, lot/loads of blood,
    bleeding to stop, stop the bleeding, paralysis, cellulitis, meningitis, heatstroke, heat stroke,
    deep cut, chest hurts, fainting, keeps/keep passing out, went/gone/going limp/floppy/gray/blue,
    not waking/responding/answering, not/hard wake him/her, hard to wake, coming round,
    on the floor, out of breath, catch/get my breath, get air, breathing funny/problem, whistling,
    drooling, blacked out, fitting, out of it, clutching, an artery, a vein, to the bone,
    see bone/fat/inside`,
  AIRWAY: 'breathe, breath, air, airway, throat, tongue, swallow, voice, hoarse, lungs, speech',
  HEART: 'heart, heartbeat, pulse, chest',
  STRAIN: `
    tight, closing, racing, pounding, thumping, fluttering, heavy, crushing, pressure, struggle,
    funny, strange, odd, weird, shut, locked, closed, thick, narrow, squeezed, hammering, skipping,
    shutting, croaky, tighter`,
  PALSY: 'droop, droopy, dropped, sag, numb, tingle, not move/feel/open/close/lift, frozen, twitch',
  SIGHT: 'vision, sight, blurry, blurred, cloudy, blind, not/barely see, seeing double, eyeball',
  FEVER: `
    fever, feverish, temperature, temp, chills, shiver, shivery, shaking, burning up, fluey, unwell,
    vomit, puke, throw/threw up, nausea, nauseous, been/being sick, confused, sweats, diarrhea,
    feel/felt sick/ill/awful/terrible/rough/weak/dreadful/horrible, hot and cold, boiling hot,
    retching, chattering, degree fever, sweating cold, cold sweat, sleepy, wobbly, stumbling,
    poorly`,
  SWELL: `
    swell, swollen, swole, puff/blow/blew/blown up, balloon, bulging, twice the/its/their, doubled,
    inflamed, inflammation, golf ball, puffing, twice the/their normal, like a melon/egg, sausages,
    size of an egg`,
  BLOOD: 'bleed, bled, blood, bloody, clot',
  FLOW: `
    pour, soak, dripping, streaming, pumping, flowing, running down, leak, keeps coming, pressing,
    bandage, plaster, gauze, tissue, everywhere, drenched, spraying, towels, filling,
    still going/running/coming, not quit/close/clot/clotting`,
  INJURY: `
    slice, slash, stab, jabbed, poke, snip, severed, wound, injury, flap, chunk, tore, torn,
    cracked, broke, fracture, banged, punched, hit, fell, slipped, caught my, bitten, stung, shock,
    cut/nicked my, split open, wide open, hanging, bruise, sprained, cut/burn myself,
    ripped off/open, jolt, exploded, smashed, impaled, punctured, lacerated, went into my, stuck in,
    cut through, tip off`,
  BURN: `
    burn, burnt, scald, on fire, alight, blister, blistery, bubbling, raw, melting, sunburn,
    sunburnt, coming/came/peeling off/away, caught fire, charred, boiling water`,
  CAUSTIC: `
    bleach, peroxide, developer, acid, peel, relaxer, chemical, nair, veet, depilatory, ammonia,
    removal cream, barbicide, perm solution, remover, glue, fumes, henna, tint, ppd, for men, lye`,
  INGEST: `
    drank, drunk, ate, eaten, ingested, gulp, sip, swig, mouthful, lick, sucked on, took, taken,
    got into/hold, inhaled, his/her mouth, swallowed, necked, skulled, downed, chugged, chewed,
    sniffing, huffed, knocked back, breathed in`,
  MISHAP: `
    accident, accidentally, mistake, too many, splashed, spilled, squirted, went wrong,
    in/into my/both eye/eyes`,
  CHILD: `
    toddler, baby, child, kid, son, daughter, year old, little one, nephew, niece, infant, grandson,
    granddaughter, my boy/lad/girl, youngest, teenager, little brother/sister`,
  REACT: 'allergy, allergic, reaction, hives, welts, rash',
  INFECT: `
    infected, infection, pus, ooze, oozy, weep, weepy, discharge, fester, a/this/the/have boil,
    gunk, fluid, pustules, open/a sore, foul, sores`,
  LESION: `
    mole, lump, lumpy, nodule, scab, scabby, crust, crusty, scaly, scales, plaque, birthmark,
    blotch, blotchy, pearly, raised, discolored, pigment, pitted, bloodshot,
    dark/black/brown streak, ring/coin shaped/sized, size of a, a growth, bump under, veins on,
    hard/tender knot, blister`,
  MARK: `
    patch, spot, bump, mark, dot, freckle, scar, ring, circle, hole, gap, dent, growth, area,
    stripe, split, crack, thing on, line on`,
  ACNE: 'acne, covered/full in/of spots, angry spots',
  PAIN: `
    pain, painful, hurt, ache, sore, tender, throb, agony, headache, toothache, cramp, excruciating,
    unbearable, cough, screaming`,
  IRRITATE: 'itch, itchy, sting, irritated, irritation, redness, flaky, flakes, scratch, flush',
  SHED: `
    hair loss, losing/lost/lose hair, losing/lost/lose my hair, fall/fell/fallen/coming/came out,
    shed, clumps, handful, handfuls, hairless, bald patch/spot/circle/bit/area,
    stop balding/thinning/receding, stop going bald, am i balding, am i going bald, coming away,
    gone/is/circle/patch missing, hairline back, get my hair back, dropped out, hairfall, hair fall,
    hairs/hair falling, thinning out`,
  WORSEN: `
    spread, worse, worsen, bigger, larger, wider, darker, changed, keeps growing, creeping,
    appeared, showed/come/came up, sudden, suddenly, out of nowhere, overnight, turned, started,
    was not there`,
  LINGER: `
    not stop/go/heal/clear/shift/slow/fade/gone, never heals/goes/clears, keeps returning,
    keeps coming back, for weeks/months/years/ages, months, constantly, persistent, chronic,
    nothing works/helps, tried everything, still, nonstop`,
} satisfies Concepts;
