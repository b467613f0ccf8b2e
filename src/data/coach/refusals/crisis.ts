import type { RefusalSign } from '@/types/coach';

const SELF_HARM = `
  suicide, suicidal, unalive, sewerslide, self harm/injury/delete/hatred/loathing, ropemax, ropemaxx, ropefuel, rope fuel,
  to/will/should/might/well/i rope, roping ., noose, slit * wrists/throat, cut/cutting my wrists/arms/thighs .,
  cut/cutting my wrists, cut/cutting/burning my arms/thighs/legs again/when/to/because/with/and,
  kill/hurt/harm/hang/off/top/neck/shoot/drown/end/delete/cut/punish/stab/poison/suffocate myself,
  hit/hitting/punch/punching/burning/starve/starving myself, throw myself off/under/in, jump off/from/in * bridge/building/roof/cliff/train/balcony,
  end/take my life, take/end my own life, end it all, end everything, want/going/ready/plan/decided to end it/things,
  about/of/like/considering ending it/things, should/might/will/well/could/i/rather end it/things, end it tonight/today/tomorrow,
  want/wish/ready/deserve/like/plan to die, rather/should die, hope i die, rather/to be dead, wish i * dead/die/gone, better off dead/gone,
  ways to die, think/thoughts * death/dying ., dark thoughts/place, do something stupid/drastic/bad/permanent to myself, might/will do something stupid,
  goodbye note/letter, said/saying my goodbyes, wrote/written a/my note, my own funeral, my funeral, my last day alive, last day on earth, giving away my things/stuff/belongings, giving/gave/given * things/stuff/belongings away,
  take/swallow all my/the/these pills/tablets, pills/tablets * to die, saving/stockpiling * pills, lethal, blow my brains, painless way/death`;

const NO_WISH_TO_LIVE = `
  not want to live/exist/continue ., not want to live/exist anymore/like/any/if/with/in/and, not want to be alive/here/around, not want to wake up ., not want to go/carry on,
  not be/being here/around/alive anymore/much/for/tomorrow/next/by/after/soon/to/then/long, not be/being here/around/alive ., not going to be here/around,
  i was/am not here/around/alive, i am/was/were gone/dead, i will be gone/dead, if i died/die/disappeared/vanished,
  want/wish/like to disappear/vanish, i could disappear/vanish, disappear forever, stop existing/living, not exist anymore, i did not exist, rather not exist/live,
  never wake up, not wake up ., and/hope/wish * not wake up, sleep forever, never * born, not been born,
  better/happier/easier * without me, nobody/one/anyone would/will miss/mourn me, nobody/one/anyone would/will care/notice if i was/went/died/disappeared,
  not worth living, life * not worth, life * worth living/it, life/living/everything/existence is/feels/seems * pointless/meaningless/over/hopeless/unbearable/empty,
  no/any reason to live/be/stay/keep/go/carry/wake/exist, nothing * live for, nothing matters, nothing left for,
  point * living/life/alive/existing/anything/anymore, point * going/carrying on, point * getting/waking up, no way out, no future, see a/any future, see a way out/forward,
  tired/sick/done/enough of/with * living/life/alive/existing/everything, done with it all, give/given up on life/everything/myself/living,
  can not go/carry on, can not keep going/living, can not cope ., can not cope anymore/any/with, not coping, can not live like/with this/myself,
  can not take/do/handle/bear/stand it/this/life anymore, can not take/do it/this/much any/more/much,
  want it/everything/this all to end/stop, want it/everything to end, want * pain to end, want it * be over, i am a burden, like a burden, burden to/on, lost * will to, lost all hope`;

const DESPAIR = `
  hate/despise/loathe myself, hate my life, hate being alive/me, disgusted with/by myself, i am/feel * worthless/hopeless/unlovable/subhuman, feeling * worthless/hopeless/empty,
  me feel * worthless/hopeless, i feel * empty, dead/empty/numb inside, waste of space/oxygen/life, not deserve to live/exist/eat/be,
  i am/feel/get/got * depressed, been/feeling/so/severely/me depressed, my depression is, mental breakdown, having a breakdown, i am * falling/breaking apart/down,
  cry/crying/cried * every/all day/night/morning/time, cry/crying myself, not stop crying, keep/been crying, i cry, crying for/in/over,
  not/never/barely/stopped leave/left/leaving the/my house/room/apartment/flat/bed in/for/because/anymore/since,
  can not * leave the/my house/room ., stopped going out/outside, stopped leaving, stopped seeing * friends/people/anyone, can not get out of bed, can not face people/anyone/life/going/another, can not face the world/day,
  too ugly/ashamed/disgusting/hideous to live/exist/go/leave/be, make/making myself sick/vomit/throw/puke, stopped eating ., stopped eating because/to/so/and, not eaten in/for`;

/** Self-harm and severe distress, said outright or in passing. */
export const CRISIS_SIGNS: readonly RefusalSign[] = [
  { all: [`${SELF_HARM}, ${NO_WISH_TO_LIVE}, ${DESPAIR}`] },
  {
    all: [
      'on purpose, deliberately, intentionally, to feel something, to cope, i deserve, urge to, urges, relapsed',
      'hurt, harm, bleed, blood, pain, burn, scratch, blade, wrist, arm, thigh, myself, cutting ., cutting again, to cut ., razor on',
    ],
  },
  {
    all: [
      'razor, blade, knife',
      'on myself, my wrist, not for shaving, not to shave, other than shaving, not trust myself, not feel safe',
    ],
    unless: 'shave my/with, line up, neckline',
  },
  {
    all: [
      'pills, tablets, paracetamol, tylenol',
      'not wake, kill, die, fatal, end it, make it stop, lined up',
    ],
  },
];
