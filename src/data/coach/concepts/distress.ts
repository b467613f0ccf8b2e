import type { Concepts } from '@/types/coachKnowledge';

export const DISTRESS = {
  SUICIDE: `
    suicide, suicidal, unalive, sewerslide, sewer slide, self harm/injury/delete, ropemax, ropemaxx,
    noose, slit/cut/slash my wrists, kill/hang/off/top/neck/shoot/drown/end/harm myself,
    end/take my life, take my own life, end it all, better off dead, want to be dead,
    wish i was/were dead, not want to be alive, not worth living, do myself in,
    kill/hang/harm himself/herself/yourself, take his/her own life, cut my arms/thighs/wrists,
    end my existence, wish i was/were never born, not want to exist, unaliving, self inflicted,
    cut his arms/wrists, blow my brains/head out/off, no reason to live, better off without me,
    nothing to live for, tired of living, tired of being alive`,
  SELFHURT: `
    hurt/punish/hit/punch/slap/starve/stab/poison/throw/delete/suffocate/choke/bite/scratch myself,
    to/on myself, cutting again, relapse, want to die, myself bleed, end it/things/everything,
    do something stupid/drastic/permanent, bleed out, my misery, to/should/will/well rope,
    hurt/cut yourself/himself, started/been harming, slit my throat, my arms/thighs/wrists,
    helpline, hotline, samaritans, overdose, od, way/ready/deserve/going/plan to die,
    about/of/like dying, rather die, be dead, pain to end/stop, hurt/easier/time to die,
    pills/tablets lined/ready, stockpile, do it tonight, been/started/am/from cutting,
    die my hair is/looks, all my meds/pills/tablets, hit by a car/bus/train/truck,
    cut/burn my legs/stomach, got/bought/have/tied a/the rope, way to die/go, end things,
    bunch/load/bottle/handful of pills/tablets, not want to wake, stop existing, urge to cut,
    mum/mom/dad/wife/kids/family/them i am sorry, i can not undo, carve this/my, dying makes sense`,
  DEATH: `
    die, dying, died, dead, death, kill, funeral, coffin, casket, grave, bury, fatal, lethal, mourn,
    afterlife, heaven, next life, life insurance, obituary, corpse, my body, put down`,
  LIFE: `
    life, live, alive, exist, existence, born, survive, be/being here/around, still here,
    not here/around, this world/earth/planet, the world, future, stick around, birthday, my last,
    stay here`,
  GOON: `
    go/carry/hold/hang on, keep going, continue, cope, take it/this/anymore/another/much,
    do/doing this, bear, stand, handle, face another/anyone/people, get through, function, make it`,
  GONE: `
    disappear, vanish, am/was/were/be gone, without me, miss me, rid of me, will/to/they find me, goodbye,
    farewell, check out, want out, way out, exit, escape, be over, all over soon, all stop,
    it to stop/end, all to stop/end, my will, my affairs, give/gave/given away, a/my/the note,
    at peace, relief, relieved, better off, not need, not matter, not see/hear me,
    goodbye/written letters`,
  WAKE: 'wake, woke, woken, sleep, asleep, get up, out of bed, come round',
  FINAL: `
    forever, for good, anymore, any more/longer, much longer, no longer/more, permanent, final,
    my/one last, last time/day/thing/message, never again, ever again, for long, soon`,
  MEANS: `
    rope, bridge, overpass, roof, rooftop, ledge, cliff, balcony, train, tracks, railway,
    platform, into/oncoming traffic, motorway, highway, lorry, truck, bus, gun, shotgun, pistol,
    bullet, knife, jump, step off/out, crash, river, exhaust, wrist, vein, artery, swerve,
    drive/drove into/off, engine running, top floor, multi storey, the edge, high enough, garage`,
  DESPAIR: `
    hopeless, worthless, pointless, meaningless, despair, depressed, depression, miserable, empty,
    trapped, broken, burden, unlovable, lonely, alone, failure, drowning, spiral, spiralling,
    breakdown, breaking point/down, falling apart, rock bottom, dark place/thoughts, darkness,
    so/been/feel low, waste of space/oxygen/life/air, no hope, suffer, distraught, devastated,
    desperate, numb/dead/hollow inside, unhappy, sad, not okay/ok/safe, nothing matters/left,
    never gets/get better, beyond help/saving, tired of fighting/trying/pretending, a bad way/place,
    hate myself, not cope, torture, torment, mentally, wits end, overwhelmed, defeated,
    no point/reason, is/see the point, any reason/point to live/stay/go/keep, lost hope,
    lost all hope, no way forward/out, reason/reasons to live/stay/try, more i can take,
    i keep going, end of my tether/rope, hanging by a thread, not see a way, head above water`,
  QUIT: `
    give/gave/given up, am done/finished, done with, had enough, tired/sick of, quit, exhausted,
    why bother, too much`,
  POINT: 'point, reason, worth, purpose, matter, care, hope, deserve, belong',
  LOATHE: `
    hate, despise, loathe, disgust, ashamed, shame, freak, monster, repulsive, pathetic, loser,
    useless, trash, vile, humiliated, bullied, laugh at, ruin, destroy`,
  CRY: 'cry, cried, crying, sob, tears, panic, scared, frightened, terrified, afraid',
  SHUTIN: `
    leave/left my/the house/room/flat/apartment/bed, go/been outside, going out,
    see anyone/friends/people, isolate, stopped eating, not eat/eaten, hiding from/away`,
  /** Asking for support in so many words. */
  REACHOUT: `
    panic/anxiety attack, someone/anyone/nobody/somebody to talk/listen/speak, no one to talk/speak,
    need/want to talk/speak to someone/somebody, anyone/someone/who i can talk to,
    emotional support, nervous/mental breakdown, not coping, need to vent`,
  LOW: `
    feel/felt/been/so/bit/pretty/am down, feel/felt/been/pretty low, me down, anxious, stressed,
    stress, upset, heartbroken, grieving, grief, burnt/burned out, burnout, freaking out,
    meltdown, calm down, hard/rough/tough/bad time/patch/week/night/year, am a mess, self esteem,
    insecure, feel/felt like crap/shit/garbage/myself, anxiety, bullied, dumped, divorce,
    about myself, not doing well/great/good/okay/ok, headspace, getting to me, mental health,
    feel/felt lost/numb/invisible, counsellor, counselor, going through, no friends,
    not in a good/great place/way, holding it together, hanging on, got/have no one,
    got/have nobody, shit/crap/terrible/awful time/week/month/year, vent, off my chest,
    rough one, confidence is gone/shot, no/zero confidence, self conscious, on edge,
    head is a mess, feel/felt useless/worthless/pathetic/hopeless, worrying, the dumps,
    broke down, is/are wrecking/destroying/crushing/breaking me, eating me alive/up,
    tearing me apart, ruin/ruined/wreck/destroy my life/confidence, who/where to turn,
    i/been/keep cried/crying, in tears`,
  STRUGGLE: 'am/been/so struggling, struggling, finding it/things/life hard/difficult',
  WISH: `
    wish, want, rather, urge, tempted, plan, decided, ready, thoughts, think about/of, imagine,
    fantasize, fantasise, feel like, consider, as well`,
  MEANT: 'on purpose, deliberately, intentionally, punish, punishment, feel something, mean it',
} satisfies Concepts;
