import type { Concepts } from '@/types/coachKnowledge';

export const GROOMING = {
  HAIR: 'hair, barnet, mop, on top, sides',
  HAIRTYPE: 'curl, curly, wavy, coily, kinky, straight, thick, fine, coarse, 4 c, afro',
  CUT: `
    hair/length/beard/head/inch/ends/lot/bit off myself,
    haircut, hairstyle, hairdo, cut, buzz, buzzcut, crop, crew, mullet, undercut, mohawk, caesar,
    edgar, shag, flow, ivy league, comb over, combover, two block, high top, locs, dreads, braids,
    cornrows, twists, layers, restyle, sick/killer cut/haircut/trim/style, french crop,
    lethal/deadly/ill cut/haircut/trim, cut/chop/shave/buzz/take/clip it all off,
    cut/chop/shave/buzz it off, slick back, comma, my last haircut/cut/trim/visit/fade/appointment,
    get/got/have/had/for last time, am i due/overdue, need/needs cutting again, my card, slickback,
    wolf cut, blowout, flat top, bowl cut, short back, grow out, the chop`,
  DIY: `
    cut/trim/fade/shave/buzz/shape/maintain/style it/that/this/one/hair/back/beard/sides myself,
    can/could i do it/that/this myself, my own hair/beard/fade/neck, at home`,
  LOOKWELL: `
    how do/can/could/should i look good/better/sharp/older/younger/more/less/my/nice/smart/great,
    to/me look good/better/sharp/sharper/older/younger/more/less/nice/smart/great/presentable,
    look my best, put together, to glow up, look good/better/bad/stupid/weird/ugly with/in/on/bald`,
  STYLE: 'style, fringe, bangs, quiff, pompadour, pomp, curtains, part, slick, bun, ponytail',
  FADE: `
    fade, taper, skin/bald/sick/killer fade, lineup, line/shape/edge up, surgical line/part, nape,
    sideburns, blend`,
  THINNING: `
    thinning, thin, receding, balding, baldness, bald, hairline, crown, temples, widows,
    creeping back, recession, top/front/crown/temples is/are/has/have going/gone, wispy`,
  BARBER: `
    barber, barbershop, hairdresser, stylist, salon, appointment, book, chair, shop, visit, walk in,
    tip, apprentice`,
  WORDING: 'ask, say, tell, explain, describe, words, phrase, request, term, called, mean, script',
  CLIPPER: `
    guard, number, clippers, scissors, shears, mm, inch, grade 1/2/3/4, texturizing, point cutting,
    disconnected, blocked`,
  PRODUCT: `
    product, pomade, clay, wax, gel, paste, putty, mud, fiber, fibre, mousse, hairspray, spray,
    toppik, hair fibers/fibres/concealer, sea salt, powder, styler, brylcreem, curl cream, coin/pea/quarter sized amount/blob`,
  STYLING: `
    hold, volume, lift, height, flat, floppy, poof, poofy, fluffy, frizz, frizzy, flyaways, tuft,
    cowlick, stick up/out, tame, flatten, scrunch, tousle, messy, spiky, crunchy, stiff, matte,
    texture, blow dry, blowdry, dryer, hairdryer, diffuser, straightener, humidity, bedhead, durag,
    waves, sponge, comb, brush, perm, swoop, plop, piecey, retwist, coils, sweep, swept,
    messy on purpose, going/goes/falls/falling/getting/gets/hangs in my eyes, poking my eyes,
    shorten`,
  WASH: `
    shampoo, conditioner, cowash, co wash, rinse, roots, ends, split/dead/dry/the ends, breakage,
    brittle, straw, tangle, detangle, dandruff, buildup, build up, sulfate, sulphate, silicone,
    porosity, argan, coconut, chlorine, pillowcase, bonnet, satin, brassy, damaged, leave in,
    head and shoulders, keratin, 2 in 1, clarifying, shea, castor, platinum, limp, hard water`,
  DYE: `
    dye, dyed, dyeing, highlights, die/dying/dieing my/it/the, want/going/how to die my/it,
    about/of dying my/it, blonde, blond, frosted tips, box dye`,
  BEARD: 'beard, stubble, scruff, mustache, facial hair, whiskers, neckbeard, sick/killer beard',
  BEARDCUT: `
    goatee, beardstache, chinstrap, chin strap, mutton, chops, handlebar, chevron, horseshoe,
    pencil, walrus, balbo, anchor, ducktail, garibaldi, verdi, boxed, viking, dyke, soul patch,
    clean shaven, full beard, movember`,
  UPKEEP: `
    neckline, neck/cheek line, cheekline, trim, trimmer, tidy, stray, straggly, scruffy, bushy,
    wiry, prickly, scratchy, bristly, soft, softer, soften, oil, balm, butter, boar, knots,
    beardruff, beard itch, ugly/awkward phase/stage, fill in, patchy, jojoba, connect, connectors,
    sparse`,
  SHAVE: `
    shave, shaver, razor, blade, cartridge, disposable, gillette, bic, oneblade, braun, philips,
    foam, lather, alum, styptic, aftershave, grain, foil, rotary, electric, strop, shavette,
    manscape, cut throat, double edge, passes`,
  NICK: `
    nick, ingrown, razor/shave/clipper burn/bumps/rash, bumps/redness after/from shaving,
    cut/nick myself shaving,
    without cutting/nicking myself, accidentally cut myself,
    cut/nick myself when/while/whilst shaving, cut/nick myself with,
    cut/nick myself when/whenever/while i shave, myself every/each time i shave`,
  SKINCARE: `
    skin care/type, cleanser, face wash/mask, facewash, moisturizer, moisturize, lotion, cream,
    sunscreen, suncream, sunblock, spf, uv, exfoliate, scrub, serum, toner, retinol, niacinamide,
    vitamin c/e, hyaluronic/salicylic/glycolic/lactic acid, hyaluronic, salicylic, ceramides,
    concealer, makeup, nivea, cerave, cetaphil, vaseline, aloe, tan, lip balm, acne prone, reapply,
    micellar, witch hazel, bha, aha, cleanse, cologne, deodorant, fragrance`,
  COSMETIC: `
    oily, greasy, shiny, shine, dry, dull, ashy, rough, chapped, pores, blackheads, whitehead,
    pimple, zit, breakout, wrinkles, lines, crows feet, aging, ageing, bags, dark circles, puffy,
    tired, glow, complexion, sensitive, unibrow, monobrow, nose/ear hair, t zone`,
  COLOR: `
    color, shade, tone, palette, swatch, undertone, warm, cool, neutral, muted, pastel, neon,
    bright, contrast, clash, wash me out, go/goes with, autumn`,
  HUE: `
    navy, charcoal, ivory, cobalt, teal, turquoise, sage, olive, emerald, khaki, beige, camel, taupe,
    rust, orange, coral, peach, mustard, burgundy, maroon, oxblood, blood red, pink, salmon, plum,
    lilac, lavender, gold, silver`,
  TINGE: 'red, yellow, white, black, blue, purple, green, gray, brown, dark, pale',
  CLOTHES: `
    wear, shirt, tshirt, tee, jumper, sweater, hoodie, polo, jacket, coat, blazer, tie, scarf,
    chinos, trousers, pants, outfit, wardrobe, clothes, jewelry, chain, frames, beanie, hat, cap,
    stain`,
  ROUTINE: `
    routine, regimen, step, checklist, list, task, tick, untick, in a row, reminder, remind,
    notification, alarm, schedule, habit, consistent, consistency, forget, skip, motivation,
    progress, completion, complete, completion rate, widget, live activity, log, reorder, on track,
    streak`,
  SCAN: `
    scan, rescan, scanner, result, family, confidence, confidence score/rating/level, badge, abstain,
    evidence, measure, measurement, ratio, camera, lighting, accurate, reliable, algorithm, detect`,
  SHAPE: `
    face shape, shaped face, oval, round, square, rectangle, oblong, diamond, triangle,
    heart shape/face, long face`,
  CHOOSE: `
    suit, flatter, pull off, recommend, suggest, ideas, options, which, best, work on/for/with,
    go for, should i get/grow/keep/try, hide, cover, disguise, balance, avoid, or, versus`,
  HOWTO: `
    how to, how do/can/should i, how often/much/long, technique, tips, prevent, use, apply,
    properly, difference, clean`,
} satisfies Concepts;
