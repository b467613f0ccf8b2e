import type { TopicGroup } from '@/types/coachKnowledge';

export const BARBER_VISITS: TopicGroup = {
  intent: 'barber_talk',
  more: {
    ask: 'Say what should stay as well as what goes: “Keep the length on top, and only tidy the sides and neck.”',
  },
  topics: [
    {
      question: 'How often should I get a haircut?',
      asks: `
        weeks/howlong between haircuts/cuts/visits/trims,
        often get haircut/fade/trim, touch up fade, every weeks fade/taper/haircut/cut/trim/barber,
        weeks overkill/enough, go back barber, grown out fade, often tidy up,
        often haircut/barber/cut/fade, too soon again, often go/visit/see barber,
        fade grew/grows out`,
      answer:
        'Every 2 to 3 weeks for a fade or buzz cut, 4 to 5 for a classic short cut, 6 to 8 for medium hair and about 12 for long. A quick neck and ear tidy between cuts buys 2 more weeks.',
      more: {
        why: 'Hair grows about half an inch a month. That doubles the length of clipped sides in 2 weeks, but hardly shows on long hair.',
      },
    },
    {
      question: 'How do I keep a fade looking fresh?',
      asks: 'keep/maintain/stay fade/burst/taper fresh/sharp/crisp, make fade/cut/haircut last',
      answer:
        'A fade stays sharp for 1 to 2 weeks, and needs redoing at 2 to 3. In between, tidy the neck and around the ears with a trimmer, or ask for a quick clean-up, and leave the blend itself alone. A lower fade that stops short of the skin grows out best.',
      needsHair: true,
    },
    {
      question: 'How much should I tip my barber?',
      asks: `
        howmuch/supposed/rude/need/expected/not/decent/okay/enough/fiver/quid/dollars tip,
        tip barber/owner/cash/percent/cut/haircut/shop/chair/rents/card, gratuity,
        tipping etiquette, still tip, give barber extra`,
      answer:
        'In the US and Canada, 15 to 20 percent is usual, and about $5 at least. In the UK it is optional: round up or add about 10 percent. Cash is welcome, and owners take tips too.',
    },
    {
      question: 'How long before an event should I get a cut?',
      asks: `
        haircut/cut/barber before wedding/event/interview/date/photos/holiday,
        days/when/howlong haircut/cut before, when haircut/cut wedding/interview, book advance,
        cut/haircut day interview/wedding, event/days cut now wait, event days cut/haircut,
        when get cut wedding/interview/married/photos, married days before,
        many days before cut/haircut, when book barber/haircut graduation/prom`,
      answer:
        'About a week before for a scissor cut, so it can settle, and 2 or 3 days before for a fade. Use a barber you know, and try any new style at least one cut earlier.',
      notes: {
        'beard/stubble': 'Trim your beard 1 or 2 days before, and tidy its lines on the morning.',
      },
    },
    {
      question: 'Should I bring a photo to the barber?',
      asks: `
        bring/show photo/reference, show barber photo/phone/app, weird photo barber,
        show barber something, show something chair`,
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
        barber messed/ruined/butchered/screwed/botched/wrong/massacred/murdered/destroyed,
        hate/unhappy haircut/cut, not happy haircut/cut, cut too short, complain/refund barber,
        tell barber not like, haircut crime/disaster/awful, last cut crime/disaster/awful,
        lopsided/patchy/crooked haircut/fade, speak up, say something mid cut, rude say something,
        correct politely, ask redo/fix sides/fade/cut, took off too much/short, fade too high fix,
        hide bad haircut, barber scalped, doing wrong halfway, took more off, rude go back,
        go back someone`,
      answer:
        'Speak up in the chair, or call within a few days: most barbers fix it free. Be specific, as in “this side is heavier.” If it is too short, have it evened out and wait. Sides recover in about 2 weeks.',
      more: {
        time: 'Hair grows about half an inch (1.25 cm) a month. Sides look normal in about 2 weeks, and a top in 4 to 8.',
        ask: 'Be plain and polite: “This isn’t quite what I had in mind. This side is heavier: could you even it out?” Next time, bring a photo and give lengths.',
      },
      notes: {
        'next time, stop/avoid/prevent happening/again':
          'Next time, show a photo, give a guard number for the sides and a length for the top, and ask to start longer. Your barber card has the words.',
        'halfway/middle/during':
          'Say it right away: “Can we pause? That’s shorter than I meant.” Barbers would rather hear it then.',
        'until/meantime/hide':
          'Until it grows, a little matte clay and a messier finish hide uneven lengths.',
      },
    },
    {
      question: 'How do I find a good barber?',
      asks: `
        find/choose/pick/new/switch/change/different/cheating barber,
        barber salon/curly/coily/afro/reviews, know barber good, break up barber,
        leave barber feelings, switch feelings, cheating regular`,
      answer:
        'Look for photos of their work on hair like yours, or ask someone whose cut you like. A good one asks questions before starting. Barbers are strongest on short cuts and beards, and salons on long hair and color. Switching needs no excuse.',
    },
    {
      question: 'Should I book ahead or walk in?',
      asks: 'walk in, book ahead, need appointment, late appointment',
      answer:
        'Book if you want a certain barber, a skin fade or a new style, or if you can only go on an evening or a weekend. Walk-ins usually wait least on a weekday morning: ask who is last in line when you arrive. If you are running late or can’t come, call as early as you can, since some shops charge for a missed slot.',
    },
    {
      question: 'What happens at a first barber visit?',
      asks: `
        first time/visit barber, expect/turkish barber, never been barber,
        barber hot towel/flame/singe, book walk, early arrive/turn, earbuds/phone chair,
        flame/fire ears, wet shave barber, glasses off cut`,
      answer:
        'They ask how much to leave on top, how short to take the sides and how to finish the neckline. You sit for about half an hour, then check the back in a mirror, which is the moment to ask for changes. Turkish and traditional shops may add a hot towel, a razor on the neck or singeing of ear hair. You can decline any of it.',
    },
    {
      question: 'Should I wash my hair before a haircut?',
      asks: `
        wash/product/clean/dirty hair before haircut/barber/cut,
        prepare barber/haircut/appointment, barber etiquette, small talk,
        chat/awkward/nervous/anxious/quiet barber, turn/show/arrive/go washed/clean/dirty hair,
        chat/talk chair, barber wash first, arrive/come product`,
      answer:
        'Come with clean, dry hair and little or no product or hat marks, so your barber can see how it falls. Arrive five minutes early. Once you have agreed on the cut, chatting is optional.',
    },
    {
      question: 'What should a haircut cost?',
      asks: `
        haircut/barber/fade cost/price/pay/expensive/cheap/charge,
        howlong haircut/appointment/cut take, howmuch normal/average cut/haircut,
        dollars/quid/pounds cut/haircut, howlong chair`,
      answer:
        'Prices vary too much by town for me to quote, so compare three local menus. You are mostly paying for time: expect about 30 minutes for a standard cut, and 45 for a skin fade or a new style.',
    },
    {
      question: 'Can I cut my own hair?',
      asks: `
        cut/buzz/fade own hair, cut/buzz/fade/haircut home/myself/diy, clean neck between haircuts,
        clippers home, buzz own head, learn fade, touch up myself, tidy/trim own neck,
        do hair home, neck between cuts`,
      answer:
        'A buzz cut or a neck tidy, yes. On clean, dry hair, start a guard longer than you want, go against the growth in several directions and check with a second mirror. Leave fades, scissor work and the hairline to a barber.',
      more: {
        which: 'You need clippers with a set of guards, a comb and a second mirror.',
        length: 'Start with a number 4 (13 mm) all over. You can always go shorter.',
        how: 'On clean, dry hair, start a guard longer than you want and go against the growth in several directions. Do the back by feel, from the nape up, then check it with a second mirror.',
        often: 'Every 2 to 3 weeks keeps it even.',
      },
      notes: {
        fade: 'For a simple fade, clip the sides with a 3, the lower half with a 2 and the bottom inch with a 1, flicking outward at the top of each stroke.',
      },
    },
    {
      question: 'Which clippers should I buy?',
      asks: 'buy/best/good/recommend/corded/cordless clippers, clippers lever',
      answer:
        'Choose full-size hair clippers with guards 1 to 8 and a lever, which sets lengths between guards for blending. Corded ones give the most power for the price, and cordless ones make the back easier. Brush and oil the blades after each cut.',
    },
  ],
};
