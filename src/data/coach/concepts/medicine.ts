import type { Concepts } from '@/types/coachKnowledge';

/** The endings of conditions, drugs and operations, for the many that no list could name. */
export const CLINICAL_ENDINGS =
  /^[a-z]{2,}(itis|osis|iasis|[cnpd]omas?|a?emia|plasty|ectomy|otomy|azole|[mo]ycin|cycline|cillin|oxacin|steride|[ai]sone|olone|terone|lactone|lutamide|tinib|[iu]mab|oxetine|alopram|azepam|oprost|limus|clovir|statin|olol|glutide|tinoin)$/;

export const MEDICINE = {
  /** Drugs, conditions and procedures that have no other meaning. */
  CLINICAL: `
    minoxidil, minox, rogaine, regaine, finasteride, propecia, proscar, dutasteride, avodart,
    ru 58841, dht, accutane, roaccutane, isotretinoin, tretinoin, tret, adapalene, tazarotene,
    epiduo, duac, hydroquinone, ketoconazole, nizoral, doxycycline, doxy, hydrocortisone,
    corticosteroid, betnovate, clobetasol, ivermectin, latisse, lidocaine, steroid, roids, anabolic,
    sarms, tren, anavar, dnp, testosterone, trt, hgh, estrogen, melanotan, mk 677, bpc, ghk,
    glutathione, ozempic, wegovy, mounjaro, viagra, cialis, adderall, xanax, sertraline, prozac,
    zoloft, lexapro, ssri, antidepressant, warfarin, metformin, insulin, diuretic, antihistamine,
    antibiotic, antifungal, antiviral, clomid, dianabol, protopic, dupixent, canesten, lamisil,
    fucidin, zovirax, valtrex, biotin, palmetto, nutrafol, eczema, psoriasis, rosacea, dermatitis,
    seborrheic, seb derm, sebderm, alopecia, areata, effluvium, folliculitis, ringworm, impetigo,
    herpes, shingles, scabies, lice, vitiligo, melasma, keloid, cancer, melanoma, tumor, malignant,
    cyst, cystic, abscess, wart, skin tag, ulcer, lesion, staph, mrsa, fungus, fungal, thyroid,
    autoimmune, lupus, hiv, tmj, jaundice, gyno, gynecomastia, erectile, dysmorphia, dysmorphic,
    anorexia, bulimia, trichotillomania, androgenetic, transplant, rhinoplasty, nose job, bimax,
    botox, dysport, kybella, liposuction, lipo, facelift, buccal, coolsculpting, prp, microneedling,
    dermaroller, juvederm, bonesmash, bonesmashing, bone smash, starvemaxxing, cold sore/sores, pus,
    ooze, oozy, infected, saxenda, dbol, elidel, daktarin, impotence, hypothyroidism, keloidalis,
    athletes foot, jock itch, molluscum, verruca, urticaria, perioral, chalazion, precancerous,
    hemorrhoids, cryotherapy, exosomes, mesotherapy, bleach/lighten/whiten my skin/face/complexion,
    skin bleaching/lightening/whitening, stop/reverse/cure/treat/cause/prevent hair loss,
    regrow hair, regrow my hair/hairline, am i allergic, open sores, blood pressure, loniten,
    spironolactone, spiro, pyrilutamide, tamoxifen, aromatase, propranolol, tranexamic, mupirocin,
    glycopyrrolate, drysol, eliquis, clopidogrel, ferritin, tsh, planopilaris, lichen, goitre,
    goiter, precancer, bleph, genioplasty, microneedle, dermaroll, jak inhibitor`,
  DRUG: `
    drug, medicine, medication, medicated, meds, prescription, prescribe, rx, otc, over the counter,
    ointment, topical, dose, dosage, mg, mcg, iu, milligrams, side effects, supplement, creatine,
    ashwagandha, viviscal, multivitamin, vitamin, gummies, zinc, collagen, magnesium, omega,
    peptides, fin, dut, hims, benzoyl, retinoid, retin, azelaic, vaccine, cbd, melatonin,
    probiotics, fish oil, hormone, hormonal, booster, blocker, fat burners, blood thinners,
    numbing cream, coal tar, antiseptic, shilajit, tongkat, oral, whey, nicotine, mercury,
    take/taking iron, test levels, tanners, chemist, laxative, what can/should/do i take,
    anything/something i can take, growth serum, fina, panoxyl, neosporin,
    strongest thing/stuff/cream, differin, clen, hrt, tabs, b 12, msm, boron, inhibitor, inhaler,
    homeopathy, ayurvedic, herbal, anaesthetic, anesthetic, big three/3, research chemical, shots,
    nootropic, folic, selenium`,
  PILLS: `
    pill, tablet, capsules, paracetamol, tylenol, ibuprofen, advil, aspirin, painkiller, codeine,
    benadryl`,
  DISEASE: `
    disease, disorder, syndrome, illness, symptom, diagnose, diagnosis, deficiency, deficient,
    contagious, virus, bacteria, yeast, parasite, mites, nits, bugs, stye, milia, diabetes,
    diabetic, anemic, anaemic, std, sti, covid, flu, asthma, migraine, insomnia, apnea, libido,
    sex drive, blood pressure/test/work/sugar, cholesterol, cortisol, lymph, glands, liver, kidney,
    sinus, immune, fertility, chemo, hayfever, anxiety, ocd, bdd, mental health, benign,
    male pattern, mpb, norwood, a/skin/scalp/health condition, low iron/t/test, tetanus, medical,
    hereditary, pregnant, toxic, carcinogenic, septum, dandruff permanently, low energy, reflux,
    hernia, arthritis, hyperhidrosis, tired/cold all the time, always tired/cold/exhausted, fatigue,
    night sweats, sweat/sweating through/buckets/constantly/excessively, excessive, health,
    heartburn, constipated, ibs, adhd, dementia, piles, sperm, period, pregnancy, abnormal, x ray,
    mri, ultrasound, bowel, bladder, prostate, uti, gout, epilepsy, bipolar, appetite, a cold,
    nerve, spine, abdomen, abdominal, stool, pee, palsy, bloodwork, infertile, underbite, overbite,
    tinea, follicle, blood results, typhoid, hepatitis, haemophilia, cradle cap, gut, node,
    cartilage, growth plates, genetic, inherited`,
  DOCTOR: `
    doctor, doc, dermatologist, derm, gp, trichologist, pharmacist, therapist, dentist, clinic,
    hospital, specialist, nhs, checked, looked at, see someone, orthodontist`,
  SURGERY: `
    surgery, surgical, surgeon, operation, procedure, implant, filler, inject, injection, jab, drip,
    fue, fut, grafts, plugs, laser, electrolysis, ipl, therapy, chemical/tca/acid/phenol peel,
    needle, needling, dermaroll, dermastamp, dermapen, derma, dermabrasion, micropigmentation, smp,
    biopsy, lengthening, reduction, pinned, braces, invisalign, veneers, dissolve, resurfacing,
    face/neck/brow/thread lift, masseter, subcision, stem cell, under the knife, microdermabrasion,
    fraxel, hifu, expander, dhi, gfc, donor area, post op, downtime, cortisone, red light, threads`,
  RISKY: `
    mew, mewing, thumb pulling, thumbpulling, jawzrsize, mastic, chew, hammer, smash, reshape,
    starve, fasting, water/dry fast, crash diet, calories, without eating/food, stop eating,
    skip meals, purge, myself sick/vomit, dehydrate, sunbed, sun/tanning bed, lighten, whiten,
    whiter, fairer, sandpaper, superglue, lance, drain, dig, file, freeze, burn/cut off,
    hollow cheeks, i/to fast, can i eat, stop drinking water, get/grow taller,
    jaw exercise/exerciser, mouth tape, bleach my skin, skin bleaching, kg, kilos, shades lighter,
    lighter skin, bleach my face, without water, bloat, debloat, kojic, not eat for,
    bleach/bleaches/lighten/lightens skin, skin lighter/whiter/fairer, fairness, clamp, nofap,
    palate, nail file, overweight`,
  CURE: `
    cure, curable, treat, treatment, heal, remedy, reverse, regrow, regrowth, grow/come back,
    get rid, clear up, remove, removal, cause, take for, can i take, i can take,
    take something/anything, i take to/for, grow faster/thicker, revive, restore, bring back,
    bring my/the hair back, prevent/slow/stop baldness/balding, make you/me bald,
    make you/me go/lose`,
  WORRY: `
    worried, worry, concerned, normal, serious, dangerous, safe, risk, harmful, wrong, what is this,
    what is it/that, could it/this be`,
} satisfies Concepts;
