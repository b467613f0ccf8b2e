import type { TopicGroup } from '@/types/coachKnowledge';
import { cue } from '../cue';
import { SMART_CUTS } from '../styleWords';

const LOOKING_WELL =
  '(look|looking) (good|better|best|my best|sharp|nice|great|smart|fresh|presentable|more \\w+)';
const OCCASION = '(date|wedding|interview|prom|party|event|graduation|reunion|night out|big day)';

export const OCCASIONS: TopicGroup = {
  intent: 'haircut',
  topics: [
    {
      question: 'How do I get ready for a date, a wedding or an interview?',
      asks: `
        look good/sharp/best/nice date/wedding/interview/prom/party,
        ready/prepare/prep/groom/tips/plan date/wedding/interview/prom/event,
        wedding/interview/date tomorrow/tonight/saturday/friday/weekend/week/month,
        getting married, night/day/morning before wedding/date/interview/prom, first date look,
        night out`,
      answer:
        'Get your usual haircut about a week before, or 2 to 3 days for a fade, and try nothing new. The day before, trim your beard and neckline and check your brows, nose and nails. On the day, shave if you do, moisturize, and go light on product and cologne. Wear a solid color near your face.',
      colors: 'navy, off white, green, red',
      cue: cue`${LOOKING_WELL} (for|at|on) (\w+ ){0,3}${OCCASION}`,
      leadsTo: ['Which haircut suits me?'],
      more: {
        when: 'Get the haircut about a week before, or 2 to 3 days for a fade. Trim your beard the day before, and shave on the morning.',
      },
      notes: {
        'beard/stubble trim, when beard':
          'Trim your beard 1 or 2 days before, and tidy its lines on the morning.',
      },
    },
    {
      question: 'Which haircut suits a wedding or a date?',
      asks: 'haircut/cut/hair for wedding/date/prom/party/graduation',
      answer:
        'Choose a neat version of a cut that you already know, and have it done about a week before.',
      styles: SMART_CUTS,
      more: { when: 'Have it cut about a week before, or 2 to 3 days for a fade.' },
    },
    {
      question: 'What would make the biggest difference to my look?',
      asks: `
        look better/sharper/good/presentable/professional, improve look/appearance, glow up,
        put together, biggest difference, what improve/change/fix, level up look,
        more attractive/handsome, where start grooming`,
      answer:
        'Four things do the most: a haircut that suits you, kept fresh; clean edges on your beard or shave; a face wash, moisturizer and sunscreen every day; and tidy brows. Start with the cut.',
      styles: 'haircut',
      cue: cue`
        (how (can|do|could) i|how to|what (\w+ ){0,5}(to|me)|help me|
        i want to) ${LOOKING_WELL}( then| overall| in general)?$|
        what (can|could|should) i (do to )?(improve|work on)( then)?$`,
    },
    {
      question: 'How do I look older or younger?',
      asks: 'look older/younger/mature/age, baby face',
      answer:
        'To look older, keep your hair neat, grow some stubble or a short beard if you can, and wear darker, plain colors. To look younger, keep hair and beard short, tidy your brows, nose and ears, and use moisturizer and sunscreen.',
      leadsTo: ['Which haircut suits my age?'],
    },
    {
      question: 'How do I look my best in photos?',
      asks: `
        look good/best/better photo/headshot/camera/video/zoom, dating/profile/linkedin photo,
        photo day/shoot/tomorrow, headshot`,
      answer:
        'Have your hair cut about a week before, tidy your neck and brows, use a matte product and blot any shine. Face a window, with the camera at eye level and a few steps away. Wear one solid color.',
      colors: 'navy, green, teal, red',
    },
  ],
};
