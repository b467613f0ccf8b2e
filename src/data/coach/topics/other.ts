import type { TopicGroup } from '@/types/coachKnowledge';
import { telling } from '../care';
import { cue } from '../cue';
import { GLASSES_ADVICE } from '../familyAdvice';
import { forFace, say } from '../sentences';

export const THE_APP: TopicGroup = {
  intent: 'out_of_scope',
  topics: [
    {
      question: 'What does Cloud Coach send?',
      asks: `
        cloud coach/mode, local/turn cloud, privacy, data private/safe/sold/sell/shared,
        questions/chat private, ads, work offline`,
      answer:
        'Local answers are made on this device and work offline. Cloud is optional, and sends only your question, up to 10 routine step titles and your 7-day completion rate, with an anonymous ID. You can switch it off in Settings. There are no ads and no cross-app tracking.',
    },
    {
      question: 'How are my styles chosen?',
      asks: `
        hair profile, change/update/edit profile/answers,
        list/picks/recommendations based/chosen/ranked, how rank/pick styles`,
      answer:
        'They are ranked by the proportions from your scan and by your hair profile: texture, thickness, hairline, length and beard growth. Change an answer at any time, and the list follows.',
      link: 'hairProfile',
    },
    {
      question: 'Where can I see every style?',
      asks: `
        see/browse/search/find all/every/more styles/haircuts/cuts/beards, catalog/catalogue`,
      answer:
        'Under your picks on the Haircut and Beard tabs, you can browse and search the whole catalog. Each style is marked for you: it suits you, works with a change, or is not for your hair.',
      link: 'haircut',
    },
    {
      question: 'How do I make or share my card?',
      asks: 'make/edit/change/share/send/create/show card',
      answer:
        'Your card holds the words to show your barber. Open any cut or beard and tap “Make it my card.” There you can change each length, add a line of your own, and share it with your barber as a picture or as text.',
      link: 'card',
      cue: cue`
        (make|edit|change|share|send|create|add a note to|show (him|them|my barber)) (my|a|the) (barber )?card|
        (send|share|text) (it|this|that) (to|with) my barber|what is (the|a) barber card`,
    },
    {
      question: 'How do I log a haircut?',
      asks: 'log/record/save haircut/visit/trim, add photo/note haircut',
      answer:
        'Tap “Log a haircut” on Home or on your card. It saves today’s visit with your card as it is, and you can add photos, the barber’s name and a note for next time. Home then shows when the next cut is due.',
      link: 'card',
      cue: cue`(how (do|can) i|how to|where do i) (log|record)`,
    },
    {
      question: 'How do I export or delete my data?',
      asks: `
        export/delete/erase/wipe/download/backup data/account/everything/history,
        delete scan/photos, export`,
      answer:
        'Export and Delete all data are in Settings. Export makes a ZIP of your data, with photos only if you tick “Include photos.” Delete all data wipes everything once you type DELETE, but doesn’t cancel a subscription. To delete one scan, swipe it in History.',
    },
    {
      question: 'What is free, and what needs Pro?',
      asks: 'pro include/worth, free scan/version/plan',
      answer:
        'One completed scan and your styling family are free, and a scan that abstains doesn’t use it up. Pro adds rescans, haircuts and beards, your barber card and haircut log, skin and colors where the scan supports them, the routine and the Coach.',
    },
    {
      question: 'Do I need an account, and does it sync?',
      asks: 'account, sync, sign/log in, new/another phone/device',
      answer:
        'There is no account, and nothing syncs. To move to a new phone, make an export in Settings, send the ZIP over, and choose Import there. Restore purchase brings Pro back.',
    },
    {
      question: 'How do I manage or restore Pro?',
      asks: `
        subscription, cancel/restore/refund/upgrade pro/purchase/plan/subscription,
        pro/app/lifetime cost/price/include/free, refund, charged/billing, money back`,
      answer:
        'Pro is monthly, yearly or a one-time lifetime purchase. Your plan and Restore are in Settings. Cancellations and refunds go through the store you bought it from. If Pro lapses, your data stays readable.',
    },
    {
      question: 'Can the app book a barber or preview a style?',
      asks: `
        book barber/appointment/haircut, barber near/nearby/nearest, virtual try,
        preview/simulate/render/generate haircut/beard/photo, show look like haircut/beard/buzz,
        haircut on photo, show/see what look like, try on`,
      answer:
        'Chairnote doesn’t put styles on your photo, or find or book barbers. Each recommended style comes with a drawing and the words to say, which you can take to any shop.',
      link: 'haircut',
      cue: cue`(show|see) (me )?(what|how) (i|it) would look`,
    },
  ],
};

export const FINISHING_TOUCHES: TopicGroup = {
  intent: 'out_of_scope',
  topics: [
    {
      question: 'Which glasses suit my face?',
      asks: 'glasses/frames suit/best/good/faceshape/face/go/work, glasses shape',
      answer: ({ family }) =>
        say(
          'Choose frames as wide as your face, with your eyes near the middle of the lenses.',
          forFace(family, GLASSES_ADVICE) ??
            'Angular frames suit softer faces, and round ones suit angular faces.',
        ),
      more: {
        why: 'Frames that contrast with your face’s outline balance it, and ones that repeat it exaggerate it.',
      },
      cue: cue`(what|which) (glasses|frames|sunglasses)`,
    },
    {
      question: 'Which hats suit my face?',
      asks: 'hat/cap/beanie suit/best/good/face/faceshape',
      answer: ({ family }) =>
        say(
          'Choose a crown about as wide as your cheekbones.',
          forFace(family, {
            round: 'a structured cap with some height works best.',
            square: 'a curved brim or a soft beanie eases the angles.',
            rectangle: 'choose a low crown, or a cuffed beanie worn down.',
          }) ?? 'A plain cap with a curved brim suits nearly anyone.',
        ),
    },
    {
      question: 'How do I wear cologne?',
      asks: `
        cologne, cologne best/sprays/apply/wear, smell good/nice, deodorant/antiperspirant,
        body odor, sweat smell, aftershave cologne`,
      ...telling('cologne', 'amount', 'how', 'what'),
    },
    {
      question: 'What belongs in a basic grooming kit?',
      asks: 'grooming kit/essentials/tools/products, starter kit, essentials buy',
      answer:
        'A face cleanser, a moisturizer, sunscreen, shampoo and conditioner, one styling product, a razor or a beard trimmer, nail clippers, tweezers and a nose trimmer. Drugstore ones are fine.',
    },
    {
      question: 'How do I keep my nails and teeth tidy?',
      asks: `
        nails/fingernails/toenails, cut/trim nails, teeth, brush/whiten/whiter teeth, floss,
        bad/fresh breath`,
      answer:
        'Clip your nails weekly after a shower, nearly straight across, and file the corners. Brush your teeth and tongue twice a day and floss once. Whitening, and bad breath that stays, are questions for a dentist.',
    },
  ],
};

/** Never offered as follow-ups. */
export const SMALL_TALK: TopicGroup = {
  intent: 'out_of_scope',
  topics: [
    {
      question: 'Hello',
      asks: `
        hey/hiya/yo/sup/howdy, who you, you ai/bot/human/real/chatgpt/robot, how are you,
        good morning/evening/afternoon`,
      answer:
        'Hello. I’m Chairnote’s Coach, a set of written answers that runs on your device. Ask me about haircuts, what to tell your barber, beards, shaving, skin, colors, your routine or your scan.',
      cue: cue`
        ^(hello|hey|hiya|yo|sup|howdy|(good )?(morning|afternoon|evening))( there| coach| man)?$|
        ^help( me)?$|are you (a |an )?(real|human|bot|robot|ai)|^(what|who) are you$|what (else )?can (you|i) (do for me|help|ask)|
        ^what (can|do) you (even )?do$`,
    },
    {
      question: 'Thanks',
      asks: 'thank you, cheers/thx/ty/ta, bye/goodbye, okay/great/awesome',
      answer: 'Any time. Ask again whenever you need to.',
      cue: cue`
        ^((thanks?|thank you|cheers|thx|ty|ta)( (a lot|so much|man|dude|coach|for (the|your) help|
        that helps|anyway|again))*|ok|okay|k|cool|nice|great|perfect|awesome|sweet|got it|will do|
        sounds good|makes sense|fair enough|alright|bye|goodbye|nice one|appreciate it|that helps|
        i will (try|do) (it|that))$`,
    },
  ],
};
