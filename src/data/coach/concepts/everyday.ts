import type { Concepts } from '@/types/coachKnowledge';

export const EVERYDAY = {
  ME: 'i, me',
  MYSELF: `
    myself, himself, herself, my own, my/the neck myself, the/on/up top myself,
    the/my/split ends myself, it all off myself,
    shave/cut/take/buzz/trim/clip/chop/get/burn/freeze/pick it/them/this/that off myself,
    beard/hair/mustache/mole/tag/wart/scab/inch/bit/lot/length off myself, finish it off myself`,
  AMI: 'am i, is/are my, do i have, would/could i be, are i',
  NOT: 'not, no, never, without, barely, hardly, stopped',
  CANT: 'can/could not, unable, impossible',
  NOBODY: 'nobody, no one, nothing, everyone, everything, anything, it all',
  FEEL: 'feel, felt',
  KIN: `
    mum, mom, mother, dad, father, parents, wife, partner, brother, sister, my family, friend, kids,
    children, boys, nan, grandad, grandma, uncle, aunt, cousin, husband, boyfriend, mam, twin,
    flatmate, roommate`,
  NOW: `
    now, today, tonight, this morning/afternoon/evening, last night, yesterday, earlier, ago, hour,
    minutes, mins, fast, quickly, rapidly`,
  AFTER: 'after, since, used, tried, applied, put',
  SEVERE: `
    severe, badly, deep, huge, massive, loads, lots, so much, all over, whole, half, covered, awful,
    terrible, horrible, extreme, intense, hot`,
  SLIGHT: 'bit, little, tiny, small, slight, slightly, minor, few, mild, sometimes, occasional',
  IDIOM: `
    is/are killing me, dying to/for, to die for, to death, like death,
    dead skin/flat/straight/easy/simple/tired, look/looks/looking sick/dead/ill, my head in, a pain,
    hopeless/useless at/with, driving me, like crazy/mad/hell, murder, butcher, off sick,
    treat myself, his feelings, of embarrassment, wife/girlfriend/mum/mom/boss would/will kill me,
    would kill for, killed/kill my/the streak/frizz/shine/volume,
    phone/battery/trimmer/shaver/streak died, not live without my, pill/tablet in half,
    split/halve/quarter the/a/my pill/tablet, been/started/am/from cutting my hair/beard/fringe,
    been/started/am/from cutting my own hair, career/social/fashion suicide, suicide squad,
    for the life of me, time of my life, story of my life, save my life, life saver,
    shelf/battery/night life, death of me, caught dead, my dead body, drop dead,
    dead ends/serious/broke/quiet/chuffed/sea, kill/killing time, time to kill, killed it/me,
    die/died/dying laughing, myself laughing, going to kill/murder me, die happy, end of the world,
    jump into/on/in a/the, take the plunge/leap, put an end to, talk me through, kicking myself,
    life support, crime scene, someone to talk me through, desperate/desperately to/need`,
  JOKING: `
    haha, hahaha, lmao, lmfao, funny, laughing, brilliant, excited, love, loving, great, fun,
    chuffed, buzzing, can not wait, cheers, happy with, fine with`,
  POLITE: `
    would like/love/appreciate, let me know, need/want/like to know, tell me, for me, to me,
    can/could/will/would you, find out, figure out, wondering, thank you, thanks`,
  /** Ordinary reasons for a last time, or for not being here. */
  AWAY: `
    holiday, vacation, honeymoon, travelling, traveling, camping, festival, emigrate,
    moving/move to/house/away/abroad, flying, offshore, deployment, basic training, uni, college,
    going/working away, suitcase, backpack, packing`,
  OCCASION: `
    wedding, interview, party, graduation, prom, reunion, anniversary, stag, night out, christening,
    new job, photos, photoshoot, headshot, audition, halloween, costume, charity`,
  JOB: `
    work, job, office, shift, boss, manager, colleague, client, customer, warehouse, factory, site,
    driver, trucker, chef, teacher, nurse, paramedic, student, builder, plumber, electrician,
    roofer, farmer, army, police, retired, gym, rugby, swim, helmet, hard hat, cycling`,
  SKIN: 'skin, scalp',
  EYE: 'eye, eyelid, lashes, eyelashes',
  FACE: 'face, cheek, lip, mouth, neck, head, eyebrows, brows, nostril, adams apple, earlobe',
  BODY: `
    arm, leg, thigh, hand, finger, thumb, foot, feet, toe, ankle, knee, elbow, shoulder, stomach,
    belly, armpit, groin, testicle, penis, privates, nipple, breast, body, bone, skull, nail,
    toenail, fingernail, thumbnail, tooth, teeth, gums, palms, joints, urine, forearm, shin, flesh`,
  FOREIGN: `
    workout, exercise, bench, squat, abs, muscle, biceps, cardio, marathon, dumbbell, deadlift,
    yoga, recipe, cook, bake, dinner, breakfast, steak, pizza, pasta, chicken, onion, rice, cake,
    bread, cheese, egg, fruit, coffee, beer, wine, restaurant, waiter, taxi, car, tire, tyre,
    engine, brakes, bike, lawn, grass, hedge, tree, garden, plant, weeds, fence, paint, kitchen,
    bedroom, sofa, carpet, rug, furniture, tile, radiator, boiler, laundry, dishes, fridge, oven,
    dog, cat, puppy, pet, horse, poodle, tax, crypto, bitcoin, invest, stocks, mortgage, salary,
    pay, rent, loan, credit, budget, bills, money, euro, dollar, resume, cv, essay, homework,
    exam, math, code, python, javascript, laptop, computer, pc, printer, wifi, iphone, battery,
    excel, spreadsheet, email, password, document, video, audio, photoshop, weather, football,
    soccer, cricket, nba, game, fortnite, minecraft, xbox, playstation, movie, film, tv, netflix,
    song, music, guitar, poem, joke, story, news, president, election, capital, translate,
    spanish, flight, hotel, visa, bank, account, card, payment, insurance, policy, transfer,
    travel, trip, luggage, airport, reservation, calendar, meeting, shopping, timer, phone,
    parcel, french, german, italian, language, spell, gas, petrol, directions, vacation, traffic,
    downtown, uber, bus stop, jump start, meaning/purpose of life/existence, playlist,
    retirement, fraud, location, tourist, oil change, carry ons, say goodbye in,
    your/male/female voice, paycheck, package, delivered, delivery, amazon, purchase,
    transaction, wallet, vehicle, mpg, socket, plug adapter, temperatures, forecast,
    whisper mode, you were born, were you born, have you been alive/living, my order,
    a text message, abroad, internationally, push pull, leg day, protein shake/powder, lifting,
    reps`,
  /** More from outside grooming, in words that a grooming question may use too. */
  ERRAND: `
    cancel, subscription, refund, contract, membership, order, app, settings, login, log in,
    download, delete, update, router, broadband, signal, charger, speaker, volume up/down, lights,
    heating, thermostat, remote, door, keys, bins, landlord, tenancy, licence, license, ticket,
    passport, parking, route, station, cab, table for, lunch, takeaway, groceries, milk, curry,
    soup, sandwich, episode, series, season, podcast, album, book about, team, match, chess, puzzle,
    crossword, riddle, quiz, dice, coin, bot, robot, ai, assistant, human or, pin, balance, savings,
    pension, interest rate, apr, overdraft, cheque, invoice, receipt, payday, wage, mastercard,
    debit, rewards, fuel, diesel, van, mileage, checkbook, checks, mail, mailed, deposit,
    checking account, amex, pto, days off, rental, airline, meal, dish, cuisine, accent, english,
    chinese, coordinates, map, healthcare, reserve, to do list, todo, alert, name, expensive,
    garage, ladder, commute, massage, shipped, received, decreased, antivirus, freezer, chili,
    chilli, stereo, burger, 401 k, rollover, roll over, ira, timezone, time zone, nutrition, oven,
    next track, crowded, text my/him/her, send a text, golden gate, employed, humans, humanity,
    mankind, universe, philosophy`,
} satisfies Concepts;

/** Dropped before reading, so "I just really can't cope" reads as "I can't cope". */
export const FILLER_WORDS = `
  just really honestly actually literally genuinely seriously basically tbh ngl lol lowkey bro mate
  fucking please simply totally completely very quite super absolutely also btw`;
