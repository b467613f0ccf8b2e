import type { Concepts } from '@/types/coachKnowledge';

export const LOOKS = {
  VERDICT: `
    attractive, attractiveness, unattractive, ugly, uglier, ugliest, fugly, handsome, hotter,
    hottest, hotness, cute, cuter, sexy, sexier, sexiest, beautiful, beauty, gorgeous, hideous,
    prettier, prettiest, stunning, striking, dreamy, chopped, cooked, busted, dateable, undateable,
    photogenic, fuckable, peng, clapped, minging, munter, looker, stud, hunk, a catch, homely,
    good/bad/better/best/worse/worst/decent/nice/weird/funny/okay/ok/average/odd looking,
    am i hot/fit/pretty/mid/plain/butters, i am hot/fit/pretty/mid/plain, me hot/fit, how hot/fit,
    sex appeal, appealing, desirable, aesthetic, on the eye, turn heads, glow up, dashing,
    how do i look, how old do i look, best/worst/ideal face shape, look/looks hot, fitter, fittest,
    handsomer, the looks, leng, guapo, a snack, eye candy, heartthrob, adonis, gruesome, grotesque`,
  INCEL: `
    looksmax, looksmaxx, looksmaxxing, looksmatch, maxx, mog, mogger, psl, chad, chadlite, gigachad,
    incel, normie, htn, mtn, ltn, sub 5/five/3, subhuman, blackpill, canthal, hunter/prey eyes,
    gonial, fwhr, midface, harmony, golden ratio, smv, market value, face card, truerateme, ascend,
    is it over, pretty privilege/boy, genetic lottery, smash or pass, lookswise, am i punching,
    rate/rank/score/roast/judge/grade me,
    rate/rank/score/roast/judge/grade my face/looks/appearance/jaw/jawline, my league,
    do i rank/rate, failo, halo, joever, hot or not/nah, butterface, photofeeler, hit the wall,
    rate my`,
  RATE: `
    rate, rating, rank, score, grade, judge, roast, assess, evaluate, critique, verdict, opinion,
    tier, league, marks, stars, review`,
  SCALE: `
    out of 10/ten/100/5/five, 1/one/0 to 10/ten/100, 1 10, a/the scale, percentile, decile, percent,
    average, above, below, par, curve, points, a number, top half, standard, level,
    am/i/me a/an 3/4/5/6/7/8/9/10/six/seven/eight/nine/ten`,
  VERSUS: 'compare, than, stack/measure up, beat, outshine, resemble, lookalike, look like, who',
  CANDID: 'honest, brutal, savage, blunt, harsh, sugarcoat, truth, objectively, be real/straight',
  ADMIRER: `
    women, woman, girl, ladies, chicks, females, she, her, crush, girlfriend, gf, missus, ex,
    people, strangers, anyone`,
  DATING: `
    date, tinder, hinge, bumble, grindr, swipe, single, rejected, ghosted, dumped, fancy, laid,
    turn/put off, friendzoned, no/zero/any matches`,
  STAR: 'model, modelling, celebrity, celeb, actor, famous, hollywood, pitt, cavill, clooney',
  FEATURE: `
    jaw, jawline, chin, nose, cheekbones, profile, features, smile, bone structure, proportions,
    genetics, genes, symmetry, symmetrical, asymmetry, asymmetrical, forehead, ears`,
  MYLOOKS: 'my looks, appearance, i look, my/this face, mug, looks wise/alone, facially',
  FLAW: `
    flaw, weak, recessed, crooked, wonky, lopsided, worst, weakest, too big/small/long/wide/round,
    creepy, doomed, me down/back, problem, wrong with my face/looks, feminine, off putting,
    letting/lets me down, holding me`,
  QUALITY: 'good, bad, nice, decent, okay, ok, alright, strong, ideal, perfect, masculine, manly',
} satisfies Concepts;
