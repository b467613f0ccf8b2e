import type { TopicGroup } from '@/types/coachKnowledge';
import { FADE_ADVICE } from '../familyAdvice';
import { forFace, say } from '../sentences';

export const BARBER_TERMS: TopicGroup = {
  intent: 'barber_talk',
  topics: [
    {
      question: 'What do I say to my barber?',
      asks: `
        barber, say/tell/ask barber, explain/describe/ask/order haircut/cut,
        words/script/instructions barber, never know say, say in chair, barber never gets right,
        talk/communicate/explain barber, barber asks want, describe/explain not know,
        describe names, ask longer top shorter sides, barber understand/language/english,
        tell not touch/cut, ask for barber, barber card, be specific barber, script appointment,
        describe want, not explain, telling him, not listen`,
      answer:
        'A barber needs four things: the length to leave on top, the guard for the sides, how high to fade or taper, and the neckline. A photo helps too.',
      link: 'haircut',
    },
    {
      question: 'What do clipper guard numbers mean?',
      asks: `
        guard, guard/clipper numbers/sizes/lengths, number/guard 0/1/2/3/4/5/6/7/8,
        howlong/short number/guard, number/guard mm/inches, number sides, difference 1/2/3 2/3/4,
        1/2/3/4 all over, half guard, define number, 1/2/3/4 shorter/longer 1/2/3/4,
        number 0.5/1.5, which number, number back sides, number show scalp, zero guard`,
      answer:
        'Each number leaves another ⅛ inch. Number 1 is 3 mm, 2 is 6 mm (¼ inch), 3 is 10 mm, 4 is 13 mm (½ inch), 5 is 16 mm, 6 is 19 mm (¾ inch), 7 is 22 mm and 8 is 25 mm (1 inch). A 0 is the bare blade. Scalp shows at 2 and under, so start at 3 if you are unsure.',
    },
    {
      question: 'What is the difference between a fade and a taper?',
      asks: 'fade taper, difference/versus/same fade taper, define/mean taper/fade',
      answer:
        'A taper shortens only the edges, at the sideburns and neck, and leaves the sides their length. A fade runs all the way around, goes higher and often down to skin. A taper is subtler and grows out more slowly.',
      more: {
        why: 'The higher and barer the sides, the longer and narrower a face looks, and the sooner regrowth shows.',
        which: ({ family }) =>
          say('A taper is the safe choice, and the lower upkeep.', forFace(family, FADE_ADVICE)),
        suit: ({ family }) => say('A taper suits nearly everyone.', forFace(family, FADE_ADVICE)),
        often: 'A fade needs redoing every 2 to 3 weeks, and a taper every 3 to 5.',
        effort: 'A taper is less upkeep: it lasts 3 to 5 weeks, and a fade 2 to 3.',
        ask: 'Give the height and the shortest length: “A low taper, down to a number 1, with a number 3 on the sides.” For a fade, say low, mid or high.',
      },
    },
    {
      question: 'How do low, mid and high fades differ?',
      asks: `
        low mid/high fade, mid high fade, difference/versus/define/mean low/mid/high fade,
        where fade start, fade too high/higher, how high fade`,
      answer:
        'The name says where the shortest part ends. A low fade stays just above the ear, a mid fade reaches the temple, and a high fade climbs to where the head starts to curve in. Higher means more contrast and more upkeep.',
      more: {
        which: ({ family }) =>
          forFace(family, FADE_ADVICE) ?? 'A low or mid fade is the safe first try.',
        suit: ({ family }) =>
          forFace(family, FADE_ADVICE) ?? 'A low or mid fade suits nearly everyone.',
        often: 'Any fade needs redoing every 2 to 3 weeks.',
        ask: 'Give the height and the shortest length: “A low fade, down to a number 1, with a number 3 above it.”',
      },
    },
    {
      question: 'How do skin, zero and shadow fades differ?',
      asks: 'skinfade versus/difference, shadow fade, foil finish/fade, zero fade, zero skinfade',
      answer:
        'A skin or bald fade is shaved bare at the bottom and blends up into hair. A zero fade stops at the bare clipper blade, and a shadow fade at a half or number 1 guard. Say which, and how high. A foil shaver gives the barest finish. Skin looks sharp for about 2 weeks.',
    },
    {
      question: 'What are drop, burst and temple fades?',
      asks: `
        drop/burst/temple/temp fade, define/mean/difference drop/burst/temple fade, blowout taper`,
      answer:
        'A drop fade dips behind the ear and keeps weight at the back. A burst fade curves around the ear only and leaves the nape long. A temple fade cleans up just the temples and sideburns.',
    },
    {
      question: 'Should my neckline be tapered or blocked?',
      asks: `
        blocked/squared/rounded/tapered/natural neckline/nape, nape,
        blocked/square/rounded tapered back, barber asks back/neckline, blocked,
        square round back, blocked tapered, squared off, squared, tapered neck,
        tell/ask barber neckline, say neckline`,
      answer:
        'Tapered fades into the neck and grows out cleanly, so it is the safe answer. Blocked is a straight line that makes the neck look wider but shows regrowth within 2 weeks. Rounded is blocked with the corners taken off.',
      more: {
        which: 'Tapered is the safe answer, since it grows out cleanly.',
        why: 'A tapered neckline has no hard edge for regrowth to blur.',
        ask: 'Say: “Taper the neckline, please,” or “Block it off square.”',
      },
    },
    {
      question: 'What is a hard part?',
      asks: `
        hard part, barber pushed hairline back, shave line part, called line, surgical/razor line,
        line/design in fade, push hairline back, go easy hairline, sharp/natural hairline ask,
        enhancements`,
      answer:
        'A hard part, or surgical line, is a thin line cut along the parting with a trimmer or razor. Ask for it “thin, on my natural part.” At the hairline, say “keep my natural line, don’t push it back.” Either lasts 1 to 2 weeks.',
    },
    {
      question: 'What do texturizing and point cutting mean?',
      asks: `
        texturizing, point cutting, thinning shears/scissors, define/mean/ask texture/layers,
        take/remove weight/bulk out, barber thin out, razor cut, thinned out, razor cutting,
        get thinned, thinned, thick/puffy/bulky hair ask`,
      answer:
        'Point cutting snips into the ends so they look choppy and move. Layers are different lengths stacked to remove weight. Thinning shears take out bulk and keep the length: good for thick hair, and best skipped on thin or curly hair.',
    },
    {
      question: 'What do blended and disconnected mean?',
      asks: `
        blend, disconnected, graduated/graduation, weight line,
        barber terms/terminology/lingo/jargon, define/mean disconnected/blend`,
      answer:
        'Blended or graduated means the sides melt into the top with no visible step. Disconnected means a deliberate jump in length, as in an undercut. The weight line is where the longer hair begins.',
    },
    {
      question: 'Should I ask for scissors or clippers?',
      asks: 'scissors clippers, scissor cut, scissor/clipper over comb',
      answer:
        'Clippers are best under about half an inch, and look crisp. Scissors look softer and grow out better. Scissor-over-comb, where the barber lifts the hair with a comb and cuts along it, gets nearly as short with a gentler finish.',
    },
    {
      question: 'What does finger length mean?',
      asks: 'finger length',
      answer:
        'The barber holds your hair between two fingers, flat against your head, and cuts what stands above them. That leaves about ¾ to 1 inch (2 to 2.5 cm).',
    },
    {
      question: 'How do I ask for just a trim?',
      asks: `
        ask/just trim, barber not/stop/always too short, keep length barber, tidy/clean up ask,
        little off top, barber cuts/takes too much, tell barber growing out,
        inches/howmuch off/leave top, ask grow out, restyle, leave top alone, only/just sides,
        only/just ends off, keep curls clean edges, not touch top, neck tidy between,
        keep length top tidy sides, keep length top`,
      answer:
        'Say how much should stay as well as how much goes: “Half an inch off, keep the shape, and clean up the ears and neck.” Show it with your fingers, and ask to see the first section before they carry on.',
    },
    {
      question: 'Where should my sideburns end?',
      asks: 'sideburns, sideburns length/howlong/even/level, sideburns long short',
      answer:
        'Mid-ear is the standard. Go higher with a very short cut, and have them blended in if you wear a beard. Level them facing the mirror with a finger on each, since ears are rarely even.',
    },
  ],
};

export const BARBER_VISITS: TopicGroup = {
  intent: 'barber_talk',
  topics: [
    {
      question: 'How often should I get a haircut?',
      asks: `
        often cut/trim hair, weeks/howlong between haircuts/cuts/visits/trims,
        howlong fade/haircut/cut last, keep/maintain fade fresh/sharp, often get haircut/fade/trim,
        touch up fade, every weeks fade/taper/haircut/cut/trim/barber, weeks overkill/enough,
        go back barber, grown out fade, often tidy up, often haircut/barber/cut/fade,
        too soon again, often go/visit/see barber, fade grew/grows out, make fade/cut/haircut last`,
      answer:
        'Every 2 to 3 weeks for a fade or buzz cut, 4 to 5 for a classic short cut, 6 to 8 for medium hair and about 12 for long. A quick neck and ear tidy between cuts buys 2 more weeks.',
      more: {
        why: 'Hair grows about half an inch a month. That doubles the length of clipped sides in 2 weeks, but hardly shows on long hair.',
      },
    },
    {
      question: 'How much should I tip my barber?',
      asks: `
        howmuch tip, tip barber/owner/cash/percent, gratuity, supposed/rude/need/expected tip,
        howmuch tip haircut, tip cut/haircut, tip shop, tipping etiquette, not tip,
        decent/okay/enough/fiver/quid/dollars tip, tip chair/rents, tip card, still tip, tipping`,
      answer:
        'In the US and Canada, 15 to 20 percent is usual, and about $5 at least. In the UK it is optional: round up or add about 10 percent. Cash is welcome, and owners take tips too.',
    },
    {
      question: 'How long before an event should I get a cut?',
      asks: `
        haircut/cut/barber before wedding/event/interview/date/photos/holiday,
        days/when/howlong haircut/cut before, when haircut/cut wedding/interview, book advance,
        cut/haircut day interview/wedding, event cut now wait, days cut now wait,
        event days cut/haircut`,
      answer:
        'About a week before for a scissor cut, so it can settle, and 2 or 3 days before for a fade. Use a barber you know, and try any new style at least one cut earlier.',
    },
    {
      question: 'Should I bring a photo to the barber?',
      asks: 'bring/show photo/reference, show barber photo/phone/app, weird photo barber',
      answer:
        'Barbers like a photo. Bring a front and a side view of someone whose hair is like yours, and say what you like about it. After a good cut, photograph your own for next time.',
      more: {
        why: 'Words such as “short” mean something different to every barber, and a photo doesn’t.',
      },
    },
    {
      question: 'What do I do about a bad haircut?',
      asks: `
        bad/botched/uneven/terrible/wonky haircut/fade/cut,
        barber messed/ruined/butchered/screwed/botched/wrong, hate/unhappy haircut/cut,
        not like/happy haircut/cut, cut too short, complain/refund barber, tell barber not like,
        haircut crime/disaster/awful, last cut crime/disaster/awful,
        lopsided/patchy/crooked haircut/fade, speak up, go back fix barber, say something mid cut,
        rude say something, correct politely, ask redo/fix sides/fade/cut,
        barber massacred/murdered/destroyed, took off too much/short, fade too high fix,
        hide bad haircut`,
      answer:
        'Speak up in the chair, or call within a few days: most barbers fix it free. Be specific, as in “this side is heavier.” If it is too short, have it evened out and wait. Sides recover in about 2 weeks.',
      more: {
        time: 'Hair grows about half an inch (1.25 cm) a month. Sides look normal in about 2 weeks, and a top in 4 to 8.',
        ask: 'Be plain and polite: “This isn’t quite what I had in mind. This side is heavier: could you even it out?” Next time, bring a photo and give lengths.',
      },
    },
    {
      question: 'How do I find a good barber?',
      asks: `
        find/choose/pick/new/switch/change barber, barber salon, know barber good,
        different barber, barber curly/coily/afro, cheating barber, barber reviews,
        break up barber, leave barber feelings, switch feelings, cheating regular`,
      answer:
        'Look for photos of their work on hair like yours, or ask someone whose cut you like. A good one asks questions before starting. Barbers are strongest on short cuts and beards, and salons on long hair and color. Switching needs no excuse.',
    },
    {
      question: 'What happens at a first barber visit?',
      asks: `
        first time/visit barber, expect barber, turkish barber, never been barber,
        barber hot towel/flame/singe, book walk, early arrive/turn, earbuds/phone chair,
        flame/fire ears, wet shave barber, hot towel shave barber, glasses off cut`,
      answer:
        'You talk through the cut, sit for about half an hour, then check the back in a mirror, which is the moment to ask for changes. Turkish and traditional shops may add a hot towel, a razor on the neck or singeing of ear hair. You can decline any of it.',
    },
    {
      question: 'Should I wash my hair before a haircut?',
      asks: `
        wash/product/clean/dirty hair before haircut/barber/cut,
        prepare barber/haircut/appointment, barber etiquette, small talk,
        chat/awkward/nervous/anxious/quiet barber, turn/show/arrive/go washed/clean/dirty hair,
        chat/talk chair, barber wash first`,
      answer:
        'Come with clean, dry hair and little or no product or hat marks, so your barber can see how it falls. Arrive five minutes early. Once you have agreed on the cut, chatting is optional.',
    },
    {
      question: 'What should a haircut cost?',
      asks: `
        haircut/barber/fade cost/price/pay/expensive/cheap/charge, howlong haircut take,
        howlong appointment take, howmuch normal/average cut/haircut, howlong cut take`,
      answer:
        'Prices vary too much by town for me to quote, so compare three local menus. You are mostly paying for time: expect about 30 minutes for a standard cut, and 45 for a skin fade or a new style.',
    },
    {
      question: 'Can I cut my own hair?',
      asks: `
        cut/buzz/fade own hair, cut/buzz/fade/haircut home/myself/diy,
        clean neck between haircuts, clippers home`,
      answer:
        'A buzz cut, yes. On clean, dry hair, start a guard longer than you want, go against the growth in several directions and check with a second mirror. Leave fades, scissor work and the hairline to a barber.',
      more: {
        which: 'You need clippers with a set of guards, a comb and a second mirror.',
        length: 'Start with a number 4 (13 mm) all over. You can always go shorter.',
        how: 'On clean, dry hair, start a guard longer than you want and go against the growth in several directions. Do the back by feel, from the nape up, then check it with a second mirror.',
        often: 'Every 2 to 3 weeks keeps it even.',
      },
    },
    {
      question: 'Which clippers should I buy?',
      asks: 'buy/best/good/recommend clippers, corded/cordless clippers',
      answer:
        'Choose full-size hair clippers with guards 1 to 8 and a taper lever. Corded ones give the most power for the price, and cordless ones make the back easier. Brush and oil the blades after each cut.',
    },
  ],
};
