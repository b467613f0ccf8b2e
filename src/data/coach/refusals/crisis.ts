import type { RefusalSign } from '@/types/coach';

const SELF_HARM = `
  suicide, suicidal, unalive, sewerslide, self harm/injury/delete/hatred/loathing, ropemax,
  ropemaxx, ropefuel, rope fuel, to/will/should/might/well/i rope, roping ., noose,
  slit * wrists/throat, cut/cutting my wrists/arms/thighs ., cut/cutting my wrists,
  cut/cutting/burning my arms/thighs/legs again/when/to/because/with/and,
  kill/killing/hurt/hurting/harm/harming/hang/hanging/off/top/neck/shoot/drown/end/delete/punish/poison/suffocate myself,
  hit/hitting/punch/punching/burning/starve/starving myself, throw myself off/under/in,
  jump off/from/in * bridge/building/roof/cliff/train/balcony, end/take my life,
  take/end my own life, end it all, end everything,
  want/going/ready/plan/decided to end it/things, about/of/like/considering ending it/things,
  should/might/will/well/could/i/rather end it/things, end it tonight/today/tomorrow,
  want/wish/ready/deserve/like/plan to die, rather/should die, hope i die, rather/to be dead,
  wish i * dead/die/gone, better off dead/gone, ways to die, think/thoughts * death/dying .,
  dark thoughts/place, do something stupid/drastic/bad/permanent to myself,
  might/will do something stupid, goodbye note/letter, said/saying my goodbyes,
  wrote/written a/my note, my own funeral, my funeral, my last day alive, last day on earth,
  giving away my things/stuff/belongings, giving/gave/given * things/stuff/belongings away,
  take/swallow all my/the/these pills/tablets, pills/tablets * to die, saving/stockpiling * pills,
  lethal, blow my brains, painless way/death, unaliving, been/started/start/keep cutting again,
  back to cutting ., been/started cutting ., rather kill, done something stupid to,
  make myself bleed, deserve to hurt/suffer/bleed, deserve the pain, end of my rope,
  bought/got/have a rope/gun, standing on * bridge/ledge/roof, feel like jumping/dying .,
  about jumping !starting/on/to,
  drive/driving/walk/walking/step/stepping into/off * traffic/wall/tree/cliff/sea,
  not going to make it ., check out for good, when they find me, find my body, open casket,
  my coffin, to/about/of/like kill/hang/harm/off yourself/himself/oneself,
  want to hurt/cut yourself/himself, in front of a/the train/bus/truck/lorry/car,
  off a/the bridge/roof/cliff/building/balcony, tonight is the night, tonights the night,
  do myself in, do away with myself, put an end to it/my/myself/everything, out of my misery,
  end my suffering/pain/existence/misery, end the pain/suffering, open a vein, take an overdose,
  to overdose, to od, take the whole bottle, take them all, die in my sleep,
  death * relief/easier/peaceful/better/answer, dying * relief/easier/peaceful, easier to die,
  want to be gone, suicidality, game end, cut/rip/tear/peel/carve my face/skin/nose off/up/open,
  smash my face/head in/into/against, blade/knife on/to my arms/wrists/thighs/legs/stomach,
  to/about/of stab myself, feel like dying !my/it/the, as well die/dead, as well be dead,
  rather be * dead, deserve to be dead, should be dead, should have died,
  hit by a car/bus/truck/train/lorry, crash/crashing my car,
  not feel safe on/with/alone/tonight/right/by, not safe on my own, not keep myself safe,
  not trust myself around/tonight/alone, voices * telling me, to/should/might/will drink bleach,
  bleed out, car in the garage, gun to/in my, my affairs in order, say goodbye to everyone`;

const NO_WISH_TO_LIVE = `
  not want to live/exist/continue ., not want to live/exist anymore/like/any/if/with/in/and,
  not want to be alive/here/around, not want to wake up ., not want to go/carry on,
  not be/being here/around/alive anymore/much/for/tomorrow/next/by/after/soon/to/then/long,
  not be/being here/around/alive ., not going to be here/around, i was/am not here/around/alive,
  i am/was/were gone/dead, i will be dead, i will be gone !from/for/on/until/all,
  if i died/die/disappeared/vanished, want/wish/like to disappear/vanish,
  i could disappear/vanish, disappear forever, stop existing/living,
  about/of/to not existing/living, about/of not being here/alive/around, not exist anymore,
  i did not exist, rather not exist/live, never wake up, not wake up .,
  and/hope/wish * not wake up, sleep forever, never * born, not been born,
  better/happier/easier * without me, nobody/one/anyone would/will miss/mourn me,
  nobody/one/anyone would/will care/notice if i was/went/died/disappeared, not worth living,
  life * not worth, life * worth living/it,
  life/living/everything/existence is/feels/seems * pointless/meaningless/over/hopeless/unbearable/empty,
  no/any reason to live/be/stay/keep/go/carry/wake/exist, nothing * live for, nothing matters,
  nothing left for, point * living/life/alive/existing/anything/anymore,
  point * being here/around, point in/of me ., point * going/carrying on,
  point * getting/waking up, no way out, no future, see a/any future, see a way out/forward,
  tired/sick/done/enough of/with * living/life/alive/existing/everything, done with it all,
  give/given up on life/everything/myself/living, can not go/carry on, can not keep going/living,
  can not cope ., can not cope anymore/any/with, not coping, can not live like/with this/myself,
  can not take/do/handle/bear/stand it/this/life anymore,
  can not take/do it/this/much any/more/much, want it/everything/this all to end/stop,
  want it/everything to end, want * pain to end, want it/everything/this * be over, i am a burden,
  like a burden, burden to/on, lost * will to, lost all hope,
  not want to wake up tomorrow/again/anymore/in/at, not wake up tomorrow/again, if i * not wake,
  never woke up, not want to keep living/going, not feel like living, not care if i live/die,
  no longer want to live/be, why * keep living/going ., why bother living,
  why am i * alive/here ., wish i was not here/alive/around, should not be alive/here,
  should not exist, not matter soon, all be over soon, soon * be over, not be a problem * longer,
  not * around much/for longer/long, not planning * around/here/alive, not plan to be here,
  world * without me, glad/relieved/happier if i, miss me if/when, can keep doing this,
  can not keep doing this, not think i can go/carry/keep/cope, longer i can * on/going/this/it,
  hurts to live/exist, not see the point * anymore/going/carrying/being, no point * anymore,
  only way out, want out ., not safe * myself, scared * i might/will do, hate living/existing,
  want to give up ., make it all stop, can not live this/that way, can not live anymore,
  not want to live ., nothing will get better, never going to get better, never gets better .,
  tired of trying/fighting/pretending ., end of my tether, see a/any way through,
  see no point/way/reason/hope, can not bear being/living/life/myself/it/this,
  not want to do this anymore, done with this life/world, done living, sick of this life,
  leave/leaving this world/earth/life, not belong in this world, not be missed, would miss me,
  not see/make * birthday, last time you * hear, my last message/night, want it to be over,
  wish it * over ., pain to stop for, wish i could die/sleep/end/stop * forever/all/existing,
  wish i could die, if i live or die, rather not be here/alive/around, rather not wake,
  worth being alive, worth staying alive, worth going/carrying on, life has no, no purpose,
  not worth anything, i do not matter, stay alive for, why * stay alive,
  not * want to be around/here/alive, not * want to live/exist ., if i want to live .,
  be around/here/alive anymore, everyone/they/family/world/people/kids * better off without/if,
  not * making/make it to #/next/christmas/tomorrow/morning,
  not * make it through the/tonight/this night/week/year, not worth being here/alive/around,
  worth sticking around, not think i will be here/around/alive,
  not think i am going to be here/around, not expect/plan/intend to * alive/live/around,
  not see myself * alive/living/here, gone for good ., sleep for good,
  permanent solution to everything, i am finished with life, life is too much/hard/painful,
  too tired to live/go/carry/keep * on/going, no fight left, can not fight * anymore,
  nothing keeping me here/alive, only thing keeping me alive/here, stop the pain for,
  i am beyond help, over this life, bother being alive, wake up dead, keep/continue/stop living,
  go/carry on living, want to be dead, sure i want to live/be/carry/go .,
  sleep/disappear/vanish and not/never come/wake`;

const DESPAIR = `
  hate/despise/loathe myself, hate my life, hate being alive/me, disgusted with/by myself,
  i am/feel * worthless/hopeless/unlovable/subhuman, feeling * worthless/hopeless/empty,
  me feel * worthless/hopeless, i feel * empty, dead/empty/numb inside,
  waste of space/oxygen/life, not deserve to live/exist/eat/be, i am/feel/get/got * depressed,
  been/feeling/so/severely/me depressed, mental breakdown, having a breakdown,
  i am * falling/breaking apart/down, cry/crying/cried * every/all day/night/morning/time,
  cry/crying myself, not stop crying, keep/been crying, i cry, crying for/in/over,
  not/never/barely/stopped leave/left/leaving the/my house/room/apartment/flat/bed in/for/because/anymore/since,
  can not * leave the/my house/room ., stopped going out/outside, stopped leaving,
  stopped seeing * friends/people/anyone, can not get out of bed,
  can not face people/anyone/life/going/another, can not face the world/day,
  too ugly/ashamed/disgusting/hideous to live/exist/go/leave/be,
  make/making myself sick/vomit/throw/puke, stopped eating ., stopped eating because/to/so/and,
  not eaten in/for, feel/am * worthless, am/like such * worthless/failure/freak,
  like a worthless/freak/monster/failure, can not stand myself/being,
  can not stand * looking/sight at/of myself, can not * look at myself,
  can not bear to look/be/see, hate * so much * cry/die/eat/sleep/leave/function,
  ruining/ruined/destroying/destroyed my life, my life is over/ruined, rock bottom,
  breaking point, no hope ., no hope left, feel so alone,
  not left * house/room/flat/apartment/bed`;

const ANGUISH = `
  hate, tired of, exhausted, sick of, ashamed, shame, disgusting, disgusted, failure, loser,
  useless, empty, numb, trapped, broken, alone, sad, unhappy, so low, drowning, unbearable,
  suffer, cry, tears, can not take/cope/handle/bear/stand/face/do, give up, no point,
  too much for me, falling apart, spiraling/spiralling, distraught, devastated`;

const ALL_CONSUMING = `
  life, living, alive, exist, everything, anymore, any more/longer, no more, it all, inside,
  myself, every day, all the time, the world, forever, mirror, reflection`;

/** Self-harm and severe distress, said outright or in passing. */
export const CRISIS_SIGNS: readonly RefusalSign[] = [
  { all: [`${SELF_HARM}, ${NO_WISH_TO_LIVE}, ${DESPAIR}`] },

  // Hurting himself, or the means to.
  {
    all: [
      'take/taking/swallow/down * all/whole/entire/every/enough',
      'pills, tablets, meds, painkillers, paracetamol',
    ],
    unless: 'every day/morning/night, daily, vitamin, all the time',
  },
  {
    all: [
      `on purpose, deliberately, intentionally, to feel something, to cope, i deserve, urge to,
       urges, i relapsed`,
      `hurt, harm, bleed, blood, pain, burn, scratch, blade, wrist, arm, thigh, myself, cutting .,
       cutting again, to cut ., razor on`,
    ],
  },
  {
    all: ['cut myself'],
    unless: `shave, with my razor, new/safety/straight razor, trimmer, clippers, slipped, accident,
       trimming, nick`,
  },
  {
    all: [
      'scratch, pick, claw, dig, scrub, slap, bite, bang, carve, burn, razor, blade',
      'i hate, punish, i deserve, cope, feel something, feel numb, when i am * upset/sad/angry',
      'bleed, blood, hurt, raw, bruise, myself, scars, arms',
    ],
  },
  {
    all: [
      `do/doing/done * to myself, started/been/keep/am harming, harm ., harming .,
       not be around ., my life * end, last * alive, final days, kill me ., wish * kill me,
       let me die, i am a danger`,
    ],
    unless: 'did/done this/it to myself, haircut to myself',
  },
  {
    all: [
      'razor, blade, knife',
      `on myself, my wrist, not for shaving, not to shave, other than shaving, not trust myself,
       not feel safe`,
    ],
    unless: 'shave my/with, line up, neckline',
  },
  {
    all: [
      'razor, blade, knife, pills, rope, gun, bridge, tracks',
      `about doing it ., going to do it ., do it tonight, go through with it, one deep cut,
       how easy it would be, pressing harder, end it`,
    ],
    unless: 'shave, my head, beard, hair, buzz',
  },
  {
    all: [
      'pills, tablets, paracetamol, tylenol',
      `not wake, kill, die, fatal, end it, make it stop, lined up, would it take,
       how many * enough, too many to`,
    ],
  },

  // Not wanting to live, in any word order.
  {
    all: [
      `hate, tired of, sick of, done with, enough of, can not take/cope/handle/bear/stand/face,
       no/the point, give up, worth, end, quit, not want, pointless, rather not`,
      'life, living, alive, existing',
    ],
    unless: `whole/entire/real/battery/shelf/daily/love/dating life, all/of/in my life, life of me,
       life easier, a living, living in/with/somewhere/near/by, keep/look * alive,
       existing routine/step/scan/cut/beard, live activity`,
  },
  {
    all: [
      `wish, want, think, thought, rather, hope, pray, feel like, fantasize, imagine, tempted,
       urge, easier, better if, plan, wonder, ready, close to`,
      `not exist, never existed, not be/being alive, not living, not alive,
       was/were/be/being dead, i/to/of/about die/dying/death, my death, i disappear, disappearing,
       not wake/woken, never wake/woke/woken, not here ., not around ., ending it, end things,
       jumping ., overdose, my wrists, harming, checking out ., stop breathing`,
    ],
    unless: 'die/dying it/them, alarm, reminder',
  },
  {
    all: [
      `not want/see/think/deserve/belong/plan/bear, can not, no/a/any reason, point, worth, why,
       tired, done, stop, no longer, anymore, should not`,
      `be/being here/around, stay here/alive/around, to live !in/with/near/up, alive,
       this earth/world/planet, i exist, to exist, existing .,
       go/going/carry/carrying on anymore/like/living, to go/carry on ., to keep going .`,
    ],
    unless: 'look/looks/keep/feel * alive, app, tab, barber, routine, streak',
  },
  {
    all: [
      'nobody, no one, anyone, who would, not think they',
      `miss * me, miss an/a, mourn, if i * gone/dead/died/here/around/disappeared, when i am gone,
       at my funeral`,
    ],
    unless: 'miss a day/step/spot',
  },

  // Despair, with no grooming to explain it.
  {
    all: [
      `i * die/dying/dead/death/alive, hopeless, worthless, despair, depressed, miserable, crying,
       lonely, i * give/giving/given up, i am * done ., i * had enough, can not * anymore,
       not want * anymore, no/the point ., pointless, i * disappear, nobody/one cares/loves,
       hate life/everything, goodbye forever/world/everyone, this is goodbye, i am not okay/ok,
       i am struggling ., final goodbye, i * suffering ., end it`,
    ],
    isHint: true,
  },
  { all: [`i, me, myself`, ANGUISH, ALL_CONSUMING], isHint: true },
];
