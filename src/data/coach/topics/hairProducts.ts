import type { TopicGroup } from '@/types/coachKnowledge';
import { telling } from '../care';
import { cue } from '../cue';

export const HAIR_PRODUCTS: TopicGroup = {
  intent: 'hair_styling',
  needsHair: true,
  about: 'paste',
  topics: [
    {
      question: 'Which hair product should I use?',
      asks: `
        product, hair/styling product, product use/best/recommend/buy/haircut/buzz/crew/beginner,
        put in hair, product thick/straight/short/fine hair, hair brand, stuff for hair`,
      ...telling('paste', 'which', 'amount'),
      link: 'hairProfile',
    },
    {
      question: 'How do clay, wax, paste and pomade differ?',
      asks: `
        clay/wax/paste/pomade/gel/putty/fiber, clay/wax/paste pomade/gel, clay wax/paste,
        difference/versus/define clay/wax/paste/pomade/gel, styling/hair cream,
        mud/putty/fibre/gum hair, brylcreem`,
      answer:
        'Clay is a firm hold with no shine. Paste is a medium hold that you can restyle. Wax adds definition and a little shine. Pomade is slick, for combed styles. Gel sets hard and wet-looking, and cream is the lightest, for longer hair.',
    },
    {
      question: 'How do I apply hair product?',
      asks: `
        apply/howmuch product/clay/wax/paste/pomade/gel,
        product/clay/wax/pomade/gel wet/damp dry hair, clay/wax/paste drags/clumps/clumpy,
        before after drying, emulsify, work product in, mix/layer two products, too much product`,
      ...telling('paste', 'amount', 'how'),
      notes: {
        'wet/damp dry':
          'Clay, wax and paste go into dry hair, and pomade, gel and cream into damp.',
      },
    },
    {
      question: 'How do I get hold without shine?',
      asks: `
        matte, hold without/no shine,
        product/gel/wax/pomade oily/shiny/crunchy/stiff/sticky/flakes, natural finish,
        gel/product white flakes/residue, white bits gel, makes hair wet`,
      answer:
        'Use matte clay or texture powder on fully dry hair. If it looks greasy, stiff or flaky, there is too much in it: halve the amount, and don’t comb it once it has set.',
      about: 'clay',
    },
    {
      question: 'How do I make my style last all day?',
      asks: `
        hair/quiff/style falls/drops/collapses/flops, stay place/up, hairspray,
        hair wind/windy/sweat, hair ruined/wrecked/mess commute/cycle/walk/afternoon/lunch,
        pomade/wax/clay/gel/product stops/loses/not hold, hold hours/rain/sweat/humidity/heat,
        front not stay up, loses shape, hair by lunch/lunchtime/midday/noon,
        hour collapses/drops/flops, quiff/pompadour/style dies/collapses/drops, best/strong hold,
        nothing holds, sweat kills/ruins style, melts/sweating product, fringe drooping/drops,
        not stay, allday`,
      answer:
        'Hold comes from drying it into shape. Blow-dry it where you want it, set it with ten seconds of cool air, then add a little product. Finish with hairspray from a foot away. More wax only weighs it down.',
      about: 'hairspray',
    },
    {
      question: 'How do I use sea salt spray?',
      asks: 'salt spray, beach/beachy/surfer hair',
      ...telling('saltSpray', 'what', 'how', 'amount', 'often'),
    },
    {
      question: 'Do I need mousse or a pre-styler?',
      asks: 'prestyler, pre styler, mousse, tonic',
      ...telling('mousse', 'what', 'why', 'how', 'amount'),
    },
    {
      question: 'How do I use texture powder?',
      asks: 'powder, texture/styling/volume/hair powder/dust',
      ...telling('powder', 'what', 'how', 'when'),
    },
    {
      question: 'Do hair fibers look natural?',
      asks: `
        fibers/fibres natural/rain/sweat/wind/obvious/notice, toppik,
        fiber/fibre sprinkle/spray/work`,
      ...telling('fibers', 'what', 'how'),
      cue: cue`fib(er|re) powders?`,
    },
    {
      question: 'Is water-based or oil-based pomade better?',
      asks: 'water/oil based, hold washes out easy',
      answer:
        'Water-based rinses out and sets firmer, so start there. Oil-based stays combable all day and shines more, but takes several washes to remove and can clog skin along the hairline.',
      about: 'pomade',
    },
    {
      question: 'Can I style my hair without product?',
      asks: 'hate product hair, style/hold without gel/wax, no product look',
      answer:
        'Without product, brush it into place while damp, blow-dry it in that direction and finish on cool. Tell your barber that you use nothing, so the cut follows the way your hair falls.',
      about: 'blowDry',
    },
  ],
};
