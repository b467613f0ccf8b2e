import type { TopicGroup } from '@/types/coachKnowledge';
import { telling } from '../care';
import { cue } from '../cue';

export const BEARD_TRIMMING: TopicGroup = {
  intent: 'beard_care',
  topics: [
    {
      question: 'Where should my beard neckline be?',
      asks: `
        neckline, beard neckline/neck/throat, where beard end/stop, adams apple, neckbeard,
        high/far shave/trim neck beard, shave under chin/jaw beard, tidy neck beard,
        shave neck stubble, where line beard, line under chin/jaw`,
      answer: ({ shunsRazor }) =>
        `About two fingers above your Adam’s apple. From there, curve it up to just behind each corner of the jaw, and ${shunsRazor ? 'clear everything below with a trimmer' : 'shave everything below'}. Set it with your head level, and never on the jawbone itself. If you went too high, it fills back in about 2 weeks.`,
      about: 'beardLines',
    },
    {
      question: 'How do I shape my cheek line?',
      asks: `
        cheekline, beard/natural/curved cheekline, lineup/edge/outline beard,
        beard lines even/symmetrical/sharp/straight, stray hairs cheeks,
        cheeks crisp/sharp/clean/neat, far/high shave cheeks, cheeks, line cheeks, top edge beard`,
      answer:
        'Picture a line from where the sideburn meets the beard to the corner of your mouth, and clear only what is above it. Keep it as high as it naturally grows. Do a little on each side in turn, so they match.',
      about: 'beardLines',
    },
    {
      question: 'How do I trim my beard?',
      asks: `
        trim/cut/groom/tidy/maintain beard/goatee, how shape beard home/myself/neatly,
        trim beard wet/dry/home, beard guard/setting/number/mm/neat/even/scissors,
        goatee even/neat/symmetrical, beard against grain trimmer, take beard down shorter,
        beard same length all, full beard down stubble/shorter`,
      ...telling('beardTrim', 'how', 'length'),
    },
    {
      question: 'How often should I trim my beard?',
      asks: `
        often trim/tidy/groom/shape beard, when start/first trim beard, trim beard while growing`,
      ...telling('beardTrim', 'often'),
    },
    {
      question: 'How do I keep my stubble at one length?',
      asks: 'keep/maintain/permanent/always stubble, stubble upkeep/setting/neat/even',
      answer: ({ shunsRazor }) =>
        `Go over it every 2 to 3 days with a trimmer, dry and against the grain: 1 to 2 mm for light stubble, and 3 to 5 mm for heavy. ${shunsRazor ? 'Trim' : 'Shave'} the neck below two fingers above your Adam’s apple, and any strays high on the cheeks, so that it looks meant.`,
      about: 'beardTrim',
      more: {
        often: 'Trim it every 2 to 3 days, and tidy the neck at the same time.',
        length: 'Set the trimmer to 1 to 2 mm for light stubble, or 3 to 5 mm for heavy.',
      },
      cue: cue`how (do i |i |to )(keep|maintain) (\w+ ){0,4}(stubble|oclock shadow|days? beard)(?! from)`,
    },
    {
      question: 'Should a barber shape my beard?',
      asks: `
        barber shape/trim beard, beard barber worth, beard trim professional, beard done barber`,
      answer:
        'It is worth it once the beard passes about an inch, or to set lines that you can follow at home. Say: “Keep the length, even it out, and clean up the neck and cheeks.” Go back every 4 to 6 weeks.',
    },
    {
      question: 'How do I trim my mustache?',
      asks: `
        trim/groom/maintain/train mustache,
        mustache lip/mouth/food/wax/curl/coffee/drink/eating/tickles/long/nose, hairs in mouth,
        eat beard, mustache soup`,
      answer:
        'Comb it down dry, relax your mouth, and snip along the top of the lip from the middle outward. If you are growing it longer, sweep it to the sides with a little warmed wax instead.',
      more: {
        often: 'Trim along the lip about once a week.',
        which:
          'Small scissors and a fine comb give more control than a trimmer. A light wax holds a longer one.',
      },
    },
    {
      question: 'How do I fade my beard into my hair?',
      asks: 'fade/blend/taper beard, blend/fade sideburns beard',
      answer:
        'Step the guards down as you go up the sideburn: for example a 3 at the jaw, a 2 by the earlobe and a 1 at mid-ear. Flick the trimmer outward at the end of each stroke so it leaves no line.',
      about: 'beardTrim',
      more: {
        ask: 'Say: “Fade the sideburns into the beard, from a number 1 at mid-ear to full length at the jaw.”',
      },
    },
    {
      question: 'What should I look for in a beard trimmer?',
      asks: 'trimmer, beard trimmer/tools/kit, clippers beard',
      answer:
        'Rigid guards in steps of 1 mm or less, steel blades and a head you can rinse. Choose a cordless one with a narrow head for the lines.',
    },
    {
      question: 'How do I clean my trimmer or clippers?',
      asks: `
        clean/oil/maintain/disinfect/sharpen trimmer/clippers,
        trimmer/clippers pulls/snags/tugs/dull/blunt`,
      answer:
        'Take off the guard, brush the hair out, and rinse the blade only if it is washable. Dry it, add two drops of clipper oil and run it for a few seconds.',
      more: { often: 'Brush it out after each use, and oil it every third or fourth.' },
      notes: {
        'pulls/snags/tugs':
          'If it pulls, it needs cleaning, oil or a charge. If it still does, replace the blade.',
        oil: 'Use two drops of clipper oil or light mineral oil, and never cooking oil.',
      },
    },
    {
      question: 'Can I use one trimmer for my head and my beard?',
      asks: `
        beard trimmer head/hair, clippers on beard, same trimmer,
        difference/versus trimmer clippers`,
      answer:
        'Hair clippers are fine for a longer beard. A beard trimmer will manage a very short buzz or a neck tidy, but it is narrow, and snags in thick hair. Keep a separate one for your body.',
    },
  ],
};
