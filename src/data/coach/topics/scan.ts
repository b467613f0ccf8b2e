import type { Him, TopicGroup } from '@/types/coachKnowledge';
import { cue } from '../cue';
import { tellAbstention, tellFamily, tellGaps, tellSkin, tellSkinSteps } from '../hisResult';
import { paragraphs, pick, say } from '../sentences';

const SHAPE = 'oval/round/square/rectangle/diamond/heart/triangle';

const whyHisFamily = ({ facts }: Him): string =>
  say(
    facts.whyFamily,
    'The scan measures your face’s length, the width of your forehead, cheeks and jaw, and the angle of your chin, and finds the family nearest to those proportions. “Why this family” on your result shows the lines.',
  );

export const SCAN_RESULT: TopicGroup = {
  intent: 'scan_result',
  more: { why: whyHisFamily },
  topics: [
    {
      question: 'What is my face shape?',
      asks: `
        scan/result say/mean/explain/show, my result/family, define/mean/got ${SHAPE},
        app say ${SHAPE}, diagnosed/classed/labeled/called ${SHAPE}, came out/back ${SHAPE}`,
      answer: (him) =>
        say(
          tellFamily(him),
          'A family is an estimate for choosing looks, and none is better than another.',
        ),
      link: 'result',
      more: { why: whyHisFamily, how: whyHisFamily },
      leadsTo: ['Which haircut suits me?'],
    },
    {
      question: 'What did my scan say about my skin?',
      asks: `
        skin result/scan/tab/notes/appearance, scan/app say/see/find skin, noticeable shine,
        soft sheen, mostly even, variation`,
      answer: tellSkin,
      cue: cue`
        (say|says|said|find|found|see|show|think) (about|of|on|for) my skin|what is my skin like|
        how (is|was|does|did) my skin( look| doing| looking)?$|my skin (results?|notes|report|scan)$`,
      more: { how: tellSkinSteps, which: tellSkinSteps },
      about: 'moisturizer',
      link: 'skin',
    },
    {
      question: 'Can I tell my face shape without a scan?',
      asks: 'faceshape mirror/tape/myself/manually, measure face myself/tape',
      answer:
        'Roughly. Push your hair back, look straight into a mirror, and compare your face’s length with its width, then your forehead, cheekbones and jaw. The differences are a few millimeters, though, so a scan measures them more steadily than the eye.',
    },
    {
      question: 'What is a styling family?',
      asks: `
        styling/define/mean family, many/all/different/list/7/seven faceshapes/families,
        difference ${SHAPE}, faceshape matter, difference between ${SHAPE} ${SHAPE},
        ${SHAPE} same ${SHAPE}, ${SHAPE} same/rare/common, common faceshape, 7/seven shapes`,
      answer:
        'It is a group of faces whose proportions suit similar cuts: an estimate, not an anatomical finding. Oval is balanced and rectangle is longer. Round and square are shorter, with a soft or an angular jaw. Heart, diamond and triangle carry their width at the forehead, cheekbones and jaw.',
      link: 'result',
    },
    {
      question: 'How does the scan choose my family?',
      asks: `
        scan/app measure/decide/calculate/determine, why ${SHAPE}/faceshape/family,
        measurements/ratios/proportions, jaw/length cheek/width ratio, chin angle,
        three/side photos/views/angles, turn head, why pick shape, use ai, long or wide scan`,
      answer: (him) => paragraphs(whyHisFamily(him), him.facts.face && tellFamily(him)),
      link: 'result',
    },
    {
      question: 'What does the confidence badge mean?',
      asks: `
        confidence mean/score/badge/level/rating/calculated/worked/percent/number,
        high/medium/low confidence, why medium, scan/result medium/high/confidence/confident,
        badge, confidence, says low/medium/high, medium bad, trust medium/confidence`,
      answer: ({ facts: { confidenceBand } }) =>
        say(
          'Confidence describes the photos and not your face: their light, sharpness and pose, and how well the three views agree.',
          pick(confidenceBand, {
            high: 'Yours is High, the most reliable band.',
            medium:
              'Yours is Medium: enough for haircuts and beards, while skin and colors need High.',
          }) ??
            'Medium is enough for haircuts and beards, skin and colors need High, and Low gives no family.',
        ),
      link: 'result',
      more: {
        how: 'For High confidence, face a window in daylight, hold the phone steady at eye level, and turn your head slowly.',
        why: 'Dim or uneven light, movement and a tilted head are what lower it.',
      },
    },
    {
      question: 'Why would a scan abstain?',
      asks: `
        abstain, why scan abstain/fail, scan failed/inconclusive/rejected/unsure/refuse/guess,
        no/not result/faceshape/family give/get, not measured/decide, scan not work/tell,
        why no result, why low confidence, not tell/show/give faceshape, scan keeps low,
        gave no answer, kept rejecting, not read/detect/find face, not get reading`,
      answer: tellAbstention,
      link: 'scan',
      more: {
        how: 'Scan again facing a window in daylight, with glasses off, your hair back and the phone steady at eye level.',
      },
      cue: cue`abstain\w*`,
    },
    {
      question: 'How do I get a better scan?',
      notes: {
        'far/howmuch turn':
          'Turn slowly, well short of a full profile, and stop when the oval starts to fill. Keep the phone still.',
      },
      asks: `
        better/good/best/improve/tips/light scan, improve/higher/raise/increase confidence,
        get high confidence, hold phone scan, scan distance/angle/camera/room, redo properly,
        lighting change/affect result/scan, too dark light, do wrong scan, camera distortion,
        hold phone, scan daylight`,
      answer:
        'Face a window in daylight, with no bright light behind you. Wipe the lens, take off glasses and hats, and push your hair back. Hold the phone at eye level, relax your mouth and turn your head slowly.',
      link: 'scan',
    },
    {
      question: 'How accurate is the scan?',
      asks: `
        scan/result/faceshape accurate/reliable/wrong/trust/sure/correct/disagree,
        app/reckon wrong, scan guessing/random, another/other app said/says, accurate,
        how confident/sure, am really ${SHAPE}, trust`,
      answer:
        'It is an estimate from your measured proportions, and it abstains when the photos are poor. Faces don’t fall into neat boxes, so people often disagree about them. If yours seems off, scan again in daylight with your hair back, and trust the mirror.',
      link: 'result',
      cue: cue`
        ^how (sure|certain|accurate|reliable) (are you|is (it|that|this))$|
        (could|can|might) (it|the scan) be wrong`,
    },
    {
      question: 'Can I be between two families?',
      asks: `
        between two faceshapes/families/shapes, between/close ${SHAPE},
        different/changed result/faceshape/family scan, result changed/different,
        oval round/square, mix/both faceshapes, ${SHAPE} last time ${SHAPE},
        ${SHAPE} ${SHAPE} today/now, borderline, two results, keeps changing, scanned twice,
        same do again, different answer`,
      answer: (him) =>
        say(
          'Proportions run on a scale, so near a border a small change in angle or light can tip the result. Your styles are ranked by the proportions themselves, so they change little.',
          him.facts.face && tellFamily(him),
        ),
      link: 'result',
    },
    {
      question: 'Do a beard or glasses affect the scan?',
      asks: `
        beard/glasses/hair/hat/smile affect/change/mess/throw scan/result,
        scan beard/glasses/hat/smile, know/see/measure jaw beard,
        shaving change/affect result/scan, hair forehead matter, beard/glasses throw off`,
      answer:
        'A full beard hides the jaw and can make it read longer or wider, a fringe hides the forehead, and glasses can shift the points around the eyes. Take glasses off, push your hair back and scan just after a trim.',
      link: 'scan',
    },
    {
      question: 'Why does a tab say “Not enough evidence”?',
      asks: `
        enough evidence, skin/color/palette tab/section missing/locked/empty/unavailable,
        not see skin/color tab/guidance/results, not get skin/color results,
        only haircut beard scan`,
      answer: tellGaps,
      link: 'scan',
      cue: cue`
        enough evidence|why (\w+ ){0,4}(no|not|missing|empty|blank) (\w+ ){0,4}(skin|colors?|
        palette)( (tab|results?|guidance|advice|section))?$|
        (skin|colors?|palette) (\w+ ){0,2}(missing|empty|blank|locked|unavailable|not showing)|
        (nothing|no results?) (\w+ ){1,3}(skin|colors?) (tab|section|page)`,
    },
    {
      question: 'When should I scan again?',
      asks: `
        rescan, scan again/expire, redo/retake/repeat/another/new/often scan,
        faceshape change weight/age/time, lost/gained weight scan/rescan, shape change older,
        medium redo/again, lose/gain weight scan, old/earlier/previous scans, faceshape changed,
        kilos/pounds scan`,
      answer:
        'Adult proportions change slowly, so one good scan lasts. Scan again after a real change in weight, after shaving off a beard, or to raise a Medium result to High. Earlier scans stay in History.',
      link: 'scan',
    },
    {
      question: 'Do my scan photos leave my phone?',
      asks: `
        scan/photos/selfies uploaded/stored/sent/saved/private/server/kept, who see photos/scan,
        face data`,
      answer:
        'Photos, measurements and results are processed and kept on this device, and Cloud Coach never receives them. Photos leave only if you choose to share or export them.',
    },
  ],
};
