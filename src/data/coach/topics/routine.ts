import type { TopicGroup } from '@/types/coachKnowledge';
import { cue } from '../cue';
import { tellProgress, tellSteps, tellStreak, tellWeek } from '../hisRoutine';
import { say } from '../sentences';

export const ROUTINE: TopicGroup = {
  intent: 'routine',
  topics: [
    {
      question: 'What is left in my routine today?',
      asks: `
        left/next/remaining routine/step, left/next/done/due/need today/tonight,
        finish/done/complete routine/steps/everything, progress, how doing routine, what is next,
        on track, anything left, miss/forget anything today, todo, list tonight/today/morning,
        left evening/morning, tick already/yet, tick wash/face/moisturizer/sunscreen already/yet,
        done day, outstanding, ticked everything, first tonight/today, far through routine,
        unticked, meant doing morning`,
      answer: tellProgress,
      link: 'routine',
    },
    {
      question: 'What is in my routine?',
      asks: 'show/list routine/steps, checklist, steps, current routine, list today',
      answer: tellSteps,
      link: 'routine',
    },
    {
      question: 'How is my streak?',
      asks: `
        streak, howlong/current/best/longest streak, days in row, streak work/count/chart,
        many days, days running/straight`,
      answer: (him) =>
        say(
          tellStreak(him),
          'A day counts once every step due on it is done or skipped, and today can’t break it until the day is over.',
        ),
      link: 'routine',
    },
    {
      question: 'How am I doing this week?',
      asks: `
        completion rate/percent, consistency/progress week/month, history days/chart,
        average/rate week/month`,
      answer: tellWeek,
      link: 'history',
      cue: cue`how (am i doing|have i (done|been doing)|did i do) (this|last) (week|month)`,
    },
    {
      question: 'What happens if I miss a day?',
      asks: `
        miss/skip/forgot day/yesterday/step, lose/lost/broke/break/reset/killed streak,
        missed/skipped routine, streak zero/gone, fell off routine/wagon, back on track,
        streak start again, forgot log/tick, backdate, tick/fix/correct yesterday, start over,
        get back into, skip weekends/today`,
      answer:
        'A day that ends with a step undone starts the streak again, but “Skip today,” under a step’s three dots, keeps it. If you only forgot to tick, tap that day in the week strip: you can correct the last seven. Don’t double up: just do the next step.',
      link: 'routine',
    },
    {
      question: 'How do I stick to my routine?',
      asks: `
        stick/keep/motivated/lazy/bothered routine, consistent, habit, keep/always forgetting,
        forget/remember routine/steps, keep streak/skipping, always skip steps/routine,
        never remember, slacking/slipping, sack off, too tired routine/steps/night, discipline,
        give up routine/week, not keep up steps/routine`,
      answer:
        'Cut it to two or three steps, and tie them to something you already do, such as brushing your teeth. Leave the products where you can see them, and set a reminder for when you are usually in the bathroom.',
      link: 'routine',
    },
    {
      question: 'How do I set reminders?',
      asks: `
        reminder, set/change/turn/stop reminder, reminder time/earlier/later/snooze/annoying,
        remind me morning/night/sunscreen/moisturize/shave/wash,
        alarm/alert routine/morning/earlier/later/move, nagging, what time routine`,
      answer:
        'Turn Reminders on or off in Settings, where you also pick the time of the daily one. To be reminded of a single step, edit it in Routine and give it a time. Steps at the same time share one notification.',
      link: 'routine',
    },
    {
      question: 'Why are my reminders not showing?',
      asks: `
        reminder not working/showing/getting/coming/go, reminders stopped/missing, no reminders`,
      answer:
        'Check that Reminders is on in Settings, that your phone allows notifications from Chairnote, and that a Focus or Do Not Disturb mode isn’t hiding them. Reminders also stop while Pro is not active.',
    },
    {
      question: 'How do I add or change a step?',
      asks: `
        add/edit/change/delete/remove/reorder/rename/move step/routine,
        add sunscreen/moisturizer/oil/shaving/exfoliate routine, check/tick/uncheck/mark/new step,
        customize routine, reorder/rearrange checklist/list, untick/undo, get rid step, swap steps,
        step morning evening move, step every other day, step schedule/weekdays/repeat`,
      answer:
        'In Routine, add a step with a name, a part of the day, its days, and a time if you want a reminder. It can repeat every day, on chosen weekdays or every few days. Open a step to edit, pause or delete it, and drag its handle to reorder. Changes never rewrite past days.',
      link: 'routine',
    },
    {
      question: 'What makes a good morning routine?',
      asks: `
        morning/order routine/steps, build/start/create/make/simple/good/daily/grooming routine,
        first morning, grooming tips/beginner/start`,
      answer:
        'In this order: wash your face, shave or oil your beard, moisturize, put on sunscreen, then style your hair. It takes about five minutes without the shave.',
      link: 'routine',
    },
    {
      question: 'What makes a good evening routine?',
      asks: `
        evening/night/bedtime/nighttime routine/steps, before bed, every night,
        build/simple evening/night routine, add night/evening/bedtime`,
      answer:
        'Wash off the day’s sunscreen and sweat, moisturize, then brush and floss. Rinse out any heavy hair product. Do it after dinner if you tend to be too tired at bedtime.',
      link: 'routine',
      more: {
        time: 'It takes about five minutes.',
      },
    },
    {
      question: 'What is the shortest routine worth doing?',
      asks: `
        quick/short/shorter/minimal/minimum/fast/simplify/minute/shorten routine,
        bare minimum/bones, many steps, busy/rush, routine too long, minutes morning, minimum,
        howlong take day`,
      answer:
        'Three steps and about two minutes: a moisturizer with SPF 30 in the morning, then a face wash and moisturizer at night. A short routine that you do daily beats a long one that you skip.',
      link: 'routine',
    },
    {
      question: 'What should I do weekly?',
      asks: `
        weekly/monthly/weekend/sunday routine/grooming/steps, grooming schedule, once/each week`,
      answer:
        'Once a week, trim your beard and nails, tidy your neck, check your brows, nose and ears, exfoliate, and change your pillowcase and razor blade. Give such a step its own weekday in Routine, and it counts only on that day.',
    },
    {
      question: 'How do I keep my routine when I travel?',
      asks: `
        routine/streak/steps travel/vacation/holiday/trip, pause routine/streak,
        routine night shift, travel/dopp/toiletry kit/bag, routine/streak midnight/timezone,
        day reset/roll/rollover, away weekend pause, keep up away, work nights, pack`,
      answer:
        'Pack small bottles of cleanser and an SPF moisturizer, one hair product and your razor, and skip or pause any step that you can’t do. The routine’s day turns at 4:00 in the morning, local time, and a date lost to a flight doesn’t end your streak.',
      link: 'routine',
    },
    {
      question: 'How do I use the widget?',
      asks: 'widget, live activity, home/lock screen',
      answer:
        'Press and hold your home screen, open the widget list and choose Chairnote. It shows today’s progress and your next step. On an iPhone, a live activity also runs during a routine session, until you finish or 2 hours pass.',
      link: 'routine',
    },
  ],
};
