import type { TopicGroup } from '@/types/coachKnowledge';
import { FADE_ADVICE } from '../familyAdvice';
import { forFace, say } from '../sentences';

export const BARBER_TERMS: TopicGroup = {
  intent: 'barber_talk',
  topics: [
    {
      question: 'What do I say to my barber?',
      asks: `
        barber, say/tell/ask/words/script/instructions/talk/communicate/explain barber,
        explain/describe/ask/order haircut/cut, never know say, say in chair,
        barber never gets right, describe/explain not know, ask longer top shorter sides,
        barber understand/language/english/card, tell not touch/cut, be specific barber,
        script appointment, describe want, not explain/listen, telling him`,
      answer:
        'A barber needs four things: the length to leave on top, the guard for the sides, how high to fade or taper, and the neckline. A photo helps too.',
      link: 'haircut',
    },
    {
      question: 'What do clipper guard numbers mean?',
      asks: `
        guard, guard/clipper numbers/sizes/lengths, number/guard 0/1/2/3/4/5/6/7/8/mm/inches,
        howlong/short number/guard, number sides/0.5/1.5, difference 1/2/3 2/3/4, 1/2/3/4 all over,
        half/zero guard, define number, 1/2/3/4 shorter/longer 1/2/3/4, which number,
        number back sides, number show scalp, short showing skin/scalp`,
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
        low mid/high fade, mid/how high fade, difference/versus/define/mean low/mid/high fade,
        where fade start, fade too high/higher`,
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
      asks: 'shadow fade, foil finish/fade, zero fade',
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
        blocked/square/rounded tapered back, barber asks back/neckline, blocked, square round back,
        blocked tapered, squared, tapered neck, tell/ask barber neckline, say neckline,
        squared off, asks about back, back straight/square faded, neckline haircut`,
      answer:
        'Tapered fades into the neck and grows out cleanly, so it is the safe answer. Blocked is a straight line that makes the neck look wider but shows regrowth within 2 weeks. Rounded is blocked with the corners taken off.',
      more: {
        lasts: 'Tapered stays neat for 3 to 4 weeks, and blocked for about 2.',
        which: 'Tapered is the safe answer, since it grows out cleanly.',
        why: 'A tapered neckline has no hard edge for regrowth to blur.',
        ask: 'Say: “Taper the neckline, please,” or “Block it off square.”',
      },
    },
    {
      question: 'What is a hard part?',
      asks: `
        hard part, shave line part, called/surgical/razor line, line/design in fade,
        push hairline back, go easy hairline, sharp/natural hairline ask, enhancements`,
      answer:
        'A hard part, or surgical line, is a thin line cut along the parting with a trimmer or razor. Ask for it “thin, on my natural part.” At the hairline, say “keep my natural line, don’t push it back.” Either lasts 1 to 2 weeks.',
      notes: {
        'push/pushed hairline':
          'Before the clippers start, say: “Keep my natural hairline, and don’t push it back.” A pushed line grows back in 2 to 3 weeks.',
      },
    },
    {
      question: 'What do texturizing and point cutting mean?',
      asks: `
        texturizing, point cutting, thinning shears/scissors, define/mean/ask texture/layers,
        take/remove weight/bulk out, razor cut, thinned out, thinned`,
      answer:
        'Point cutting snips into the ends so they look choppy and move. Layers are different lengths stacked to remove weight. Thinning shears take out bulk and keep the length: good for thick hair, and best skipped on thin or curly hair.',
      notes: {
        'bad/damage, grow back':
          'Thinning does no harm, and it grows back just as it was. Overdone, or on thin or curly hair, it looks wispy or frizzy until then.',
      },
    },
    {
      question: 'What do I ask for if my hair is too thick?',
      asks: `
        thick/puffy/bulky hair ask/tell/say, hair too thick/heavy/bulky,
        thick hair ball/helmet/mushroom`,
      answer:
        'Say: “Keep the length on top, but take some weight out with point cutting, and take the sides shorter.” Go back every 3 to 4 weeks, before it rounds out.',
    },
    {
      question: 'What do blended and disconnected mean?',
      asks: `
        blend, disconnected, weight line, barber terms/terminology/lingo/jargon,
        define/mean disconnected/blend, graduated cut/mean/sides`,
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
        ask/just trim, barber not/stop/always too short, keep length barber/top, tidy/clean up ask,
        little off top, barber cuts/takes too much, inches/howmuch off/leave top, ask grow out,
        restyle, leave top alone, only/just sides, only/just ends off, keep curls clean edges,
        not touch top, neck tidy between, keep length top tidy sides, less/tiny/little off`,
      answer:
        'Say how much should stay as well as how much goes: “Half an inch off, keep the shape, and clean up the ears and neck.” Show it with your fingers, and ask to see the first section before they carry on.',
    },
    {
      question: 'Where should my sideburns end?',
      asks: 'sideburns, sideburns length/howlong/even/uneven/wonky/level, sideburns long short',
      answer:
        'Mid-ear is the standard. Go higher with a very short cut, and have them blended in if you wear a beard. Level them facing the mirror with a finger on each, since ears are rarely even.',
    },
  ],
};
