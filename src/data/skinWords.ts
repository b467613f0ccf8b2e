import type { Evenness, Shine } from '@/types/guidance';
import type { StepDetails } from '@/types/routine';

export interface SkinSuggestion extends Pick<StepDetails, 'title' | 'timeOfDay'> {
  reason: string;
}

export interface SkinWords {
  name: string;
  meaning: string;
  suggestions: readonly SkinSuggestion[];
}

const eveningWash: SkinSuggestion = {
  title: 'Wash with a gentle cleanser',
  timeOfDay: 'evening',
  reason: 'Lukewarm water and fingertips lift the day’s shine. Skip the bar soap.',
};

const sunscreen: SkinSuggestion = {
  title: 'Apply sunscreen',
  timeOfDay: 'morning',
  reason: 'Sun deepens differences in tone on every skin. Use SPF 30, on the ears and neck too.',
};

export const shineWords: Record<Shine, SkinWords> = {
  matte: {
    name: 'Matte',
    meaning: 'Your skin reflected very little light in this photo.',
    suggestions: [
      {
        title: 'Rinse with lukewarm water',
        timeOfDay: 'morning',
        reason: 'With no shine to remove, water is enough to start the day.',
      },
      {
        title: 'Apply a cream moisturizer',
        timeOfDay: 'evening',
        reason: 'On damp skin, it keeps a matte finish from looking dull.',
      },
    ],
  },
  sheen: {
    name: 'Soft sheen',
    meaning: 'Your skin catches a little light, as most skin does.',
    suggestions: [
      {
        title: 'Apply a light moisturizer',
        timeOfDay: 'morning',
        reason: 'A pea-sized amount of lotion sinks in without adding gloss.',
      },
      eveningWash,
    ],
  },
  shiny: {
    name: 'Noticeable shine',
    meaning: 'Your skin shows bright highlights. A lamp overhead adds to them.',
    suggestions: [
      {
        title: 'Apply a matte gel moisturizer',
        timeOfDay: 'morning',
        reason: 'An oil-free gel dries flat. Keep pomade off your forehead too.',
      },
      {
        title: 'Blot forehead and nose',
        timeOfDay: 'any',
        reason: 'Press with a tissue around midday. Wiping only spreads it.',
      },
      eveningWash,
    ],
  },
};

export const evennessWords: Record<Evenness, SkinWords> = {
  even: {
    name: 'Even',
    meaning: 'The tone looks much the same from one spot to the next.',
    suggestions: [sunscreen],
  },
  mostlyEven: {
    name: 'Mostly even',
    meaning: 'A few spots look slightly different in tone from the skin around them.',
    suggestions: [sunscreen],
  },
  varied: {
    name: 'Some variation',
    meaning:
      'Some areas differ in tone from the skin around them. Heat, exercise or shadows can do that.',
    suggestions: [
      sunscreen,
      {
        title: 'Pat dry, without rubbing',
        timeOfDay: 'evening',
        reason: 'Rough towels and scrubs leave the tone looking patchier.',
      },
    ],
  },
};

export const SKIN_FOOTER =
  'This describes how your skin looks in one photo. It is not a medical assessment.';
