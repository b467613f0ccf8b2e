import type { TopicGroup } from '@/types/coachKnowledge';
import { telling } from '../care';
import { cue } from '../cue';
import { tellSkinSteps } from '../hisResult';
import { say } from '../sentences';

export const SKIN_BASICS: TopicGroup = {
  intent: 'skin_care',
  topics: [
    {
      question: 'What is a simple skin care routine?',
      asks: `
        skin, skin care, skin/face routine/products, beginner/start/simple skin care,
        better/clear/healthy/improve skin, look after skin/face, morning/night skin care routine,
        need face simple, only/just/anything water face, minimum/essentials face/skin, put on face,
        things worth buying face, nothing face start, what use for skin, 3 products,
        only/just soap, never used/done anything face, simple face routine`,
      answer: (him) =>
        say(
          'In the morning, rinse or wash, then moisturizer and sunscreen of SPF 30. At night, a gentle cleanser and moisturizer. Keep that up for a month before adding anything.',
          tellSkinSteps(him),
        ),
      link: 'routine',
      about: 'moisturizer',
      more: {
        often: 'Twice a day, morning and night. It takes about 2 minutes each time.',
        when: 'Cleanser first, then moisturizer, and sunscreen last in the morning. At night, skip the sunscreen.',
        which:
          'Three products: a gentle, fragrance-free cleanser, a light moisturizer and a sunscreen of SPF 30. Drugstore ones are fine.',
        why: 'Cleanser takes off oil and sunscreen, moisturizer puts back the water that washing takes, and sunscreen prevents most lines and uneven tone.',
        time: 'Give it 4 to 6 weeks.',
      },
    },
    {
      question: 'How should I wash my face?',
      asks: `
        cleanser, wash/clean/soap/bodywash/shampoo face, often wash face, face hot/cold water,
        wash face gym/shower, flannel/washcloth/wipes, foaming/gentle cleanser, micellar`,
      ...telling('cleanser', 'how', 'often', 'why'),
    },
    {
      question: 'Do I need moisturizer?',
      asks: `
        moisturizer, need/best/when/often/howmuch moisturizer, face cream/lotion, night cream,
        moisturizer oily skin`,
      ...telling('moisturizer', 'why', 'when', 'which'),
    },
    {
      question: 'Do I need sunscreen every day?',
      asks: `
        sunscreen, sunscreen daily/winter/cloudy/indoors/howmuch/wear, sun protection, white cast,
        sunscreen dark/black/oily skin, tan/tanning/sunburn,
        protect/outside/outdoors/sun face/skin, moisturizer sunscreen enough,
        reapply/mineral/chemical sunscreen, uv, often reapply`,
      ...telling('sunscreen', 'why', 'which', 'often'),
    },
    {
      question: 'What order do skin products go in?',
      asks: `
        order skin care, moisturizer/serum before/after/first sunscreen,
        layer/order apply products, order cleanser/moisturizer, order put face`,
      answer:
        'Thinnest to thickest: cleanser, then your shave, any serum, moisturizer, and sunscreen last. At night, skip the sunscreen.',
    },
    {
      question: 'How do I tell my skin type?',
      asks: 'skin type, combination skin, skin oily or dry',
      answer:
        'Wash your face, put nothing on it and wait an hour. Shine all over means oily, tightness means dry, and shine on just the forehead and nose means combination. It can shift with the seasons.',
      link: 'skin',
      cue: cue`(what|which) (kind|type|sort) of skin`,
    },
    {
      question: 'How often should I exfoliate?',
      asks: `
        exfoliate, face scrub, dead/rough/bumpy/smoother skin, aha/bha/glycolic, skin texture`,
      ...telling('exfoliate', 'often', 'which', 'when'),
    },
    {
      question: 'Do I need toner, serum or masks?',
      asks: `
        toner, serum, face/clay/sheet/charcoal/detox mask, niacinamide, hyaluronic/salicylic acid,
        vitamin c, witch hazel, facials, gua sha, ice face, face roller`,
      answer:
        'They are all optional. Niacinamide or a clay mask helps with shine, salicylic acid with clogged pores, hyaluronic acid with tightness and vitamin C with dullness. Add one at a time, as its label says.',
      about: 'serum',
    },
    {
      question: 'Should I use retinol?',
      asks: 'retinol, start/use/often retinol',
      ...telling('retinol', 'what', 'often', 'when', 'why'),
    },
    {
      question: 'How do I look after sensitive skin?',
      asks: `
        sensitive skin, products/moisturizer sting/irritate, fragrance free, face/skin red/blotchy,
        patch test, sunscreen/moisturizer stings, face stings`,
      answer:
        'Use fewer things: a fragrance-free cleanser, a plain moisturizer and a mineral sunscreen, with lukewarm water. Try anything new on a small patch for a few days. Redness that stays is one for a doctor.',
      about: 'moisturizer',
    },
    {
      question: 'Can I use body lotion on my face?',
      asks: 'body/hand lotion/cream face, coconut oil face',
      answer:
        'A plain, fragrance-free body lotion is fine on the face if it feels comfortable. Rich or scented ones, body butters and coconut oil can clog pores or sting, so choose a face moisturizer if you get shiny or break out. Face moisturizer is always fine on the body.',
    },
    {
      question: 'Which brand should I buy?',
      asks: `
        brand, cerave/nivea/cetaphil/ordinary/bulldog/kiehls/neutrogena,
        expensive/cheap/drugstore products/skin care, supermarket/own brand`,
      answer:
        'I don’t recommend brands. Go by the label: fragrance-free, made for your skin or hair type, and SPF 30 for sunscreen. Drugstore products do the job as well as costly ones.',
    },
  ],
};

export const SKIN_APPEARANCE: TopicGroup = {
  intent: 'skin_care',
  topics: [
    {
      question: 'How do I cut down shine on my face?',
      asks: `
        oily/shiny/shine face/skin/forehead/nose, tzone, blotting, oil control, mattify,
        face sweaty/glossy, oily by lunch/noon/afternoon, fry egg forehead`,
      answer:
        'Wash twice a day and no more, then use a light gel moisturizer and a matte sunscreen. At midday, press a blotting paper or tissue on your forehead and nose. Harsh scrubbing only irritates it.',
      link: 'skin',
      about: 'cleanser',
      more: {
        which:
          'A gel cleanser, a light, oil-free gel moisturizer and a matte sunscreen. Niacinamide helps too.',
        why: 'Some skin simply makes more oil, above all on the forehead and nose. Scrubbing it off leaves skin tight and no less shiny.',
      },
    },
    {
      question: 'How do I stop a bald head from shining?',
      asks: `
        bald/shaved head shine/shiny/glare/oily, head/scalp/shave shine/shiny,
        moisturizer/sunscreen bald/shaved head, scalp sunscreen/sunburn, shine bowling/cue ball`,
      answer:
        'Wash it with your face cleanser, then use a light, matte moisturizer with SPF 30, and blot at midday. Skip oils. Leaving a millimeter of stubble also scatters the light.',
      about: 'sunscreen',
    },
    {
      question: 'What helps dry, tight skin?',
      asks: `
        dry/tight/flaky/ashy/dehydrated/peeling skin/face, skin/face winter/cold,
        skin/face tight after washing, dry hands/elbows/nose/patches, windburn/windburnt,
        face/skin wind, face feels tight, skin sandpaper/leather, flakes nose/forehead/eyebrows,
        central heating, dry/flakes cheeks, face parched, vaseline face`,
      answer:
        'Take shorter, cooler showers, switch to a cleanser that doesn’t foam, and put a thicker moisturizer on while your skin is still damp. Look for glycerin or ceramides. If it cracks or stays itchy, ask a pharmacist.',
      about: 'moisturizer',
      more: {
        which:
          'A cream cleanser, and a thick, fragrance-free moisturizer with glycerin or ceramides.',
      },
    },
    {
      question: 'What helps with blackheads and pores?',
      asks: 'blackheads, pores, big/clogged/shrink pores, nose/pore strips, black dots nose',
      answer:
        'Pores don’t open or close, but they look smaller when clear. Wash every night, use a salicylic acid cleanser a few times a week, and choose products marked non-comedogenic. Strips last only days, and squeezing leaves marks.',
      about: 'salicylic',
    },
    {
      question: 'What do I do about the odd pimple?',
      asks: `
        pimple, pop/squeeze/prevent/rid pimple/spot, spots face/forehead/chin, spot before date,
        acne prone, spot treatment/patch/cream, odd spot, getting spots, pillowcase skin`,
      answer:
        'Don’t squeeze it. Wash gently, cover it with a plain hydrocolloid patch overnight and shave around it. Clean pillowcases, and keeping hair product off your skin, help too. Frequent or painful ones are for a pharmacist or doctor.',
      about: 'salicylic',
      more: {
        why: 'Squeezing pushes it deeper, so it lasts longer and can leave a mark.',
        time: 'Left alone, most go down in 3 to 7 days.',
      },
    },
    {
      question: 'How do I look less tired around the eyes?',
      asks: `
        dark circles, eye bags/cream, under eyes, puffy eyes/face,
        look tired/awake/rested/exhausted/knackered, eyebags/undereye, hungover/hangover,
        look death/zombie/dead/hungover morning/shifts, no sleep eyes, tired eyes`,
      answer:
        'A cold, damp cloth for a few minutes takes down morning puffiness, and moisturizer softens the shadows. Steady sleep and daily sunscreen help most. Dark circles are often inherited, so expect little from eye creams.',
      about: 'eyeCream',
    },
    {
      question: 'How do I brighten dull, uneven skin?',
      asks: `
        dull/uneven/tired/patchy skin/complexion, glow/brighter/fresher skin/face,
        even/uneven undertone, dark marks/spots, unevenness, water/diet/sleep skin, glow,
        skin look dull, skin/face gray/sallow/lifeless`,
      answer:
        'Daily sunscreen does the most for an even look. Add moisturizer morning and night, gentle exfoliation once a week and regular sleep, and give it 6 to 8 weeks. Show a doctor any mark that is new or changing.',
      link: 'skin',
      about: 'sunscreen',
    },
    {
      question: 'How do I keep lines from showing?',
      asks: `
        wrinkles, fine/forehead/smile/laughter/frown lines, anti aging, antiaging, crows feet,
        skin younger/aging/young, leathery/weathered face/skin`,
      answer:
        'Sunscreen every day does more than any anti-aging cream, and not smoking comes next. Moisturizer softens the look of fine lines right away, and sunglasses save you from squinting.',
      about: 'sunscreen',
    },
    {
      question: 'Can men use concealer?',
      asks: 'concealer, makeup, tinted moisturizer, bb cream, cover/hide pimple/spot/scar/acne',
      ...telling('concealer', 'what', 'which', 'how'),
    },
    {
      question: 'How do I look after dry hands and body skin?',
      asks: 'dry/rough/ashy hands/elbows/heels/legs/knees',
      answer:
        'Keep showers short and warm, not hot, use a gentle body wash, and put a plain lotion on while your skin is still damp. Use a thicker cream on hands, elbows and heels, above all before bed. If skin cracks or stays itchy, ask a pharmacist.',
    },
    {
      question: 'What helps chapped lips?',
      asks: 'chapped/dry/cracked/peeling/vaseline lips, lip balm, chapstick, lips',
      ...telling('lipBalm', 'which', 'often', 'how'),
    },
    {
      question: 'How do I tidy my eyebrows?',
      asks: `
        eyebrows, unibrow, trim/pluck/shape/wax/groom/bushy eyebrows, eyebrows threaded/waxed`,
      ...telling('brows', 'how', 'what'),
    },
    {
      question: 'How do I deal with nose and ear hair?',
      asks: `
        nosehair, trim/pluck/wax/remove nosehair, hair nostrils, nose trimmer, wax ears/nose`,
      ...telling('noseHair', 'which', 'often', 'how'),
    },
  ],
};
