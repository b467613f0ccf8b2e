import type { TopicGroup } from '@/types/coachKnowledge';
import { telling } from '../care';
import { cue } from '../cue';

export const SHAVING_TECHNIQUE: TopicGroup = {
  intent: 'shaving',
  about: 'shave',
  topics: [
    {
      question: 'How do I get a close, comfortable shave?',
      asks: `
        shave, how/properly/learn/close/closer/smooth/smoother/teach/show/quickest shave,
        first time shaving, shaving tips/technique/routine/steps, shave face/quicker/faster/easier,
        stubble after shaving, baby smooth, start shaving, rough after shave, never/nobody taught,
        hard press, shaving doing wrong, stretch skin, never shaved`,
      ...telling('shave', 'how'),
    },
    {
      question: 'Why is there a shadow after I shave?',
      asks: `
        shadow after shaving, gray/blue shadow, shadow lip/smooth, shave lasts afternoon/lunch,
        shave shadow`,
      answer:
        'Dark hair shows through the skin from below the surface, so pressing harder only irritates it. Shave in the morning with a second pass across the grain, or wear it as even stubble. A peach-toned concealer hides it for photos.',
    },
    {
      question: 'How do I prevent razor burn?',
      asks: `
        razor/shaving burn/rash,
        shave irritation/red/stings/sore/itch/raw/hurts/blotchy/tender/angry, shave sensitive skin,
        neck/face/skin red/irritated/burns after shaving, neck/face fire shave,
        cleanshaven irritation, soothe/calm/neck after shaving, plucked chicken shave,
        razor murdering/killing/destroying neck, shaving torture/painful,
        neck sore/raw/red/murdered/wrecked/shredded shave, skin hates shaving, neck shave daily,
        stings after shaving`,
      answer:
        'It comes from pressure, a dull blade or too many passes. Shave after a shower, with a fresh blade and plenty of lather, with the grain, and never over bare skin. Rinse cool and use an alcohol-free balm. Rest irritated skin for a day or two.',
    },
    {
      question: 'How do I prevent razor bumps and ingrown hairs?',
      asks: `
        ingrown, razor/shaving/get/stubble bumps, ingrown hairs neck,
        bumps/pimples/spots after shaving, shave curly/coarse, red bumps shave/neck, trapped hairs,
        hairs curling skin, bumps, barber bump neck, prevent/stop ingrown`,
      answer:
        'Shave less closely: one pass with the grain, a single blade, and no stretching of the skin. With curly growth, a trimmer at 1 mm avoids most of them. Don’t dig hairs out, and see a doctor about bumps that hurt or stay.',
      more: {
        ask: 'Say: “No razor on my neck, please. Use a trimmer, with the grain.”',
        why: 'A hair that is cut below the surface, above all a curly one, grows back into the skin and raises a bump.',
        which:
          'Use a single-blade safety razor or an electric trimmer, a slick gel and an alcohol-free balm. Exfoliate gently once or twice a week.',
        often: 'Shave no more than every 2 or 3 days, and leave the bumps alone until they settle.',
      },
      notes: {
        'electric/trimmer blade/razor':
          'An electric trimmer is the safer choice for bumps, since it leaves the hair just above the skin. If you use a razor, make it a single blade.',
        'pluck/tweeze/dig/pick/squeeze':
          'Don’t pluck or dig, which leaves marks. Hold a warm cloth on it, and leave the spot unshaved until the hair comes free.',
      },
    },
    {
      question: 'Should I shave with or against the grain?',
      asks: `
        grain, against/across grain, shave direction, shave up down,
        upwards/downwards/passes/against shave, many/second passes`,
      answer:
        'Go with the grain first. Rub a day’s stubble: the smooth direction is the grain, and on the neck it often runs up or sideways. A second pass across it is close enough for most. Go against it only if your skin never gets bumps.',
    },
    {
      question: 'How do I prepare for a shave?',
      asks: `
        prepare/prep/before shaving, preshave, pre shave oil, hot towel, shave hot/cold/warm water,
        exfoliate/wash before shaving, shave in shower, soften stubble before shave, before razor`,
      answer:
        'Shave after a shower, or hold a warm, wet towel to your face for two minutes, since wet hair cuts far more easily. Wash your face, then let the lather sit for a minute. Pre-shave oil is optional.',
    },
    {
      question: 'What should I put on after shaving?',
      asks: `
        aftershave, put/use/apply/moisturize/dry/tight after shaving,
        aftershave balm/splash/stings/burn, post/afterwards shave, alum after, witch hazel after,
        after shaving`,
      ...telling('aftershave', 'how', 'which', 'why'),
    },
    {
      question: 'How do I avoid nicks?',
      asks: `
        nick, cut myself shaving/razor, shaving cuts, styptic/alum,
        shave around/over mole/pimples/spots, nick/cut bleeding, keep nicking, stop bleeding shave,
        specks/spots blood shaving, catching/slice ear/adams, cut myself new razor/blade,
        nick neck, bleed shaving, tiny/small/little cut razor/shaving`,
      answer:
        'Use a sharp blade, plenty of lather and no pressure. Go with the grain in short strokes, never slide it sideways, and go around anything raised. For a small nick, press a clean tissue on it for a minute, then use cold water or a styptic pencil.',
      more: {
        why: 'Nicks come from pressure, a dull blade, too little lather or letting the blade slide sideways.',
      },
    },
    {
      question: 'How do I shave my neck and jaw?',
      asks: `
        shave neck/jaw/chin/lip, shave adams apple, shave under nose, miss spots/patches shaving`,
      answer:
        'Slide the skin onto a flat spot instead of chasing the curve: pull it up over the jaw, or to one side of the Adam’s apple. Draw your upper lip down over your teeth. Do these parts last, when the lather has softened them.',
    },
    {
      question: 'How often should I shave?',
      asks: `
        often/daily shave, shave morning/night/twice, shave every other day, shave days row,
        howlong between shaves, shave tonight morning`,
      ...telling('shave', 'often', 'when'),
    },
    {
      question: 'Does shaving make hair grow back thicker?',
      asks: `
        shaving grow thicker/faster/darker, shaving make beard thicker, shaving more make grow`,
      answer:
        'A razor leaves a blunt tip that feels coarser for a few days, but it doesn’t reach the root, so thickness, color and speed stay the same.',
      cue: cue`shav\w+ (\w+ ){0,5}(grows?|comes?) (back |in |through )?(thicker|darker|faster|fuller)`,
    },
    {
      question: 'How do I shave off a beard?',
      asks: `
        shaving beard off, shave long/thick beard, beard take off, rid beard clip/razor, rid beard`,
      answer:
        'Clip it down to stubble first, or it will clog the razor. Shower, lather and shave once with the grain. Do it a few days before any event, and wear sunscreen, as the skin beneath may be paler and tender.',
      more: { time: 'It is back to heavy stubble in 10 days, and a short beard in 4 to 6 weeks.' },
    },
    {
      question: 'How do I shave my head with a razor?',
      asks: `
        how/way/often/tips/walk shave head, razor/shaver head/scalp,
        shave head smooth/without/back, back of head blind, first time shave head`,
      answer:
        'Clip it to stubble, shower and lather well. Shave with the grain in light strokes, feeling for missed spots with your free hand, and fold each ear down as you pass. Repeat every 2 or 3 days, and wear sunscreen.',
      more: { often: 'Shave your head every 2 or 3 days to keep it smooth.' },
      cue: cue`
        (how (do i|to|should i)|way to|first time) (shave|shaving|bic\w*) (my|your|a) (bald )?head`,
      notes: {
        'foil/shaver/electric':
          'A razor is closer. A foil shaver is quicker and gentler, and leaves a faint shadow.',
      },
    },
    {
      question: 'How do I trim body hair?',
      asks: `
        manscape, shave/trim/wax/groom chest/body/armpits/pubes/pubic/balls/groin/legs,
        chest/body/armpit/pubic/back hair, below belt, tidy/trim pubes, shave/trim arms/shoulders,
        trimmer balls/chest/pubes/body/groin, shave/trim/groom/hair downstairs,
        wax/hairy back/shoulders, shave back`,
      answer:
        'Use a body trimmer with a guard, on dry hair, and keep it apart from the one for your face. About 6 to 10 mm looks natural on the chest and avoids the itch of shaving. Below the belt, go slowly and hold the skin taut.',
      more: {
        often: 'Every 2 to 4 weeks is enough.',
        which: 'Use a body trimmer with a guard, kept apart from the one for your face.',
        length: 'About 6 to 10 mm, a number 2 or 3, looks natural and doesn’t itch.',
      },
    },
  ],
};

export const SHAVING_KIT: TopicGroup = {
  intent: 'shaving',
  about: 'shave',
  topics: [
    {
      question: 'Which razor should I use?',
      asks: `
        razor, best/good/buy/first/beginner razor,
        electric/safety/cartridge/disposable/manual versus/better razor, electric blade/wet/manual,
        safety cartridge, more/many/single/multi/2/3/5 blades, razor sensitive skin,
        switch/worth safety/electric razor, gillette/harrys/bic/wilkinson, electric wet shave`,
      answer:
        'A cartridge is the easiest. A safety razor takes a week to learn, but its single blade is cheap and causes fewer bumps. An electric shaver is the fastest and rarely nicks, but is less close. More blades are not gentler.',
      more: {
        often: 'Change the blade every 5 to 7 shaves, or as soon as it tugs.',
        cost: 'A safety razor is the cheapest to run, since its blades cost cents. Cartridges cost the most over time.',
      },
      notes: {
        sensitive:
          'For sensitive skin, an electric foil shaver is the gentlest, then a single blade with plenty of lather.',
        'beginner/first/teenager': 'Start with a cartridge of two or three blades.',
      },
    },
    {
      question: 'How often should I change my blade?',
      asks: `
        change/replace/swap/bin/throw/toss/new blade/razor/cartridge,
        dull/blunt/rusty/old blade/razor, howlong blade/razor last,
        clean/store/clogged/share razor, razor tugs/pulls/rips/drags/rusting,
        many shaves/goes/uses blade, replace shaver heads, strip change`,
      ...telling('blade', 'often', 'how'),
    },
    {
      question: 'Is shaving cream, gel or soap best?',
      asks: 'shaving cream/gel/soap/foam/brush, lather, badger, foam gel/cream, canned foam',
      ...telling('shaveCream', 'which', 'how'),
    },
    {
      question: 'What can I use instead of shaving cream?',
      asks: `
        instead/without/alternative/substitute shaving cream/foam/gel, ran/run out foam/cream,
        no/instead/without foam, shave conditioner/water/oil, dry shave, out foam, shave bodywash`,
      answer:
        'Hair conditioner is the best stand-in, and a plain moisturizer or a few drops of oil also work. Soap dries too fast. Soak the stubble first, rinse the blade often, and never use one on dry skin.',
    },
    {
      question: 'What does an alum block do?',
      asks: 'alum, styptic',
      answer:
        'Alum is a mineral salt that tightens the skin briefly and stops tiny nicks from bleeding. Wet the block, glide it over your rinsed face, rinse again after about 30 seconds and follow with a balm. It is optional and can be drying, so skip it if your skin feels tight.',
    },
    {
      question: 'How do I use a safety razor?',
      asks: `
        use/angle/hold safety/straight razor, safety/straight/de/angle razor, double edge,
        cut throat, cutthroat/shavette, use safety`,
      answer:
        'Hold it at about 30 degrees and let its weight do the work, in short strokes with the grain. Don’t press as you would with a cartridge. A straight razor uses the same angle, but have a barber show you first.',
    },
    {
      question: 'How do I use an electric shaver?',
      asks: 'shaver, electric shaver/razor, foil/rotary, electric',
      answer:
        'An electric shaver is quicker and gentler than a blade, but less close. Use it before you wash, on dry skin, unless it is a wet model. Move a foil in straight lines and a rotary in small circles. Foils suit daily shaving, and rotaries longer growth.',
      notes: {
        heads: 'Replace the heads about once a year, or when it starts to pull.',
        'foam/gel/cream/wet':
          'Use foam or gel only if yours is a wet-and-dry model. It is gentler that way, but slower.',
      },
    },
  ],
};
