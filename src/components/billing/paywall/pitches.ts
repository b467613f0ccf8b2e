import type { Words } from '../outcomeWords';
import type { PaywallReason } from '../paywallLink';

/** Why the paywall opened, in terms of the thing he tapped. */
export const PITCHES: Record<PaywallReason, Words> = {
  plan: {
    title: 'Know what to ask for',
    message: 'Pro turns your scan into cuts, beards and the words to say in the chair.',
  },
  haircut: {
    title: 'Cuts that suit you',
    message: 'Haircut guidance is part of Pro, with lengths and the words for your barber.',
  },
  beard: {
    title: 'Find your beard',
    message: 'Beard guidance is part of Pro, with lengths and where to draw the lines.',
  },
  skin: {
    title: 'Simple skin care',
    message: 'Notes on how your skin looks are part of Pro. They are cosmetic, never medical.',
  },
  color: {
    title: 'Wear your best colors',
    message: 'Your palette is part of Pro, with swatches to hold near your face.',
  },
  scan: {
    title: 'Rescan any time',
    message: 'You have used your free scan. With Pro, rescan after any cut or shave.',
  },
  notebook: {
    title: 'Get that cut again',
    message:
      'Your own barber card and haircut log are part of Pro, with a reminder when you are due.',
  },
  routine: {
    title: 'Stay sharp every day',
    message: 'The daily routine is part of Pro, with reminders and a home-screen widget.',
  },
  reminders: {
    title: 'Never miss a step',
    message: 'Reminders are part of Pro, for your whole routine or a single step.',
  },
  history: {
    title: 'Keep your own record',
    message: 'History is part of Pro, with every scan and your routine streak.',
  },
  coach: {
    title: 'Ask between visits',
    message: 'The Coach is part of Pro. It answers grooming questions on your phone.',
  },
};

export const isPaywallReason = (value: unknown): value is PaywallReason =>
  typeof value === 'string' && Object.hasOwn(PITCHES, value);
