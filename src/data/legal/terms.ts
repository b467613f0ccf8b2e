import type { LegalDocument } from './types';

export const terms: LegalDocument = {
  title: 'Terms of use',
  summary:
    'Chairnote gives grooming suggestions. Your app store handles every payment, and you can cancel there at any time.',
  sections: [
    {
      heading: 'What Chairnote is',
      paragraphs: [
        'A styling family is an estimate for choosing looks, not an anatomical or medical finding. When a scan is not reliable enough, Chairnote says so and gives no family.',
        'Chairnote does not diagnose skin or health conditions, rate attractiveness or guarantee results. The Coach can be wrong. Take any health concern to a doctor or pharmacist.',
      ],
    },
    {
      heading: 'Free and Pro',
      paragraphs: [
        'One completed scan and its styling family are free. A scan that fails or abstains does not use it up.',
        'Pro adds more scans, haircut and beard guidance, skin notes, colors, your barber card and haircut log, the routine, reminders, the widget, History and the Coach. Skin notes and colors appear only when a scan gives enough evidence for them, which takes good, neutral light.',
      ],
    },
    {
      heading: 'Monthly and Yearly',
      paragraphs: [
        'Your store account is charged the price shown when you confirm, and again each month or year until you cancel. Cancel in your store account at least 24 hours before the renewal. You keep Pro until the end of the period you paid for.',
        'A switch between Monthly and Yearly starts at your next renewal. Deleting the app or its data does not cancel a subscription.',
      ],
    },
    {
      heading: 'Lifetime',
      paragraphs: [
        'Lifetime is one payment, with no renewal and no end date. It does not cancel a subscription that you already have: cancel that in your store account.',
      ],
    },
    {
      heading: 'Restoring and refunds',
      paragraphs: [
        'A purchase belongs to the store account that made it. After a reinstall, or on another device with that account, tap Restore purchase. It does not carry over to a different store.',
        'Ask your app store for a refund: it decides under its own policy. A refunded plan ends. Nothing here limits your rights under consumer law.',
      ],
    },
    {
      heading: 'When Pro ends',
      paragraphs: [
        'Nothing is deleted. Your scans, card, haircuts, routine and Coach conversation stay readable, and you can still export and import them. Guidance, new Coach questions and edits lock, and reminders stop.',
        'Pro works offline. A subscription needs a connection around each renewal, so that the store can confirm it.',
      ],
    },
    {
      heading: 'Fair use',
      paragraphs: [
        'Chairnote is for your personal use. Scan only yourself, or someone who has agreed to it. Your photos and notes are yours. Cloud Coach limits how often it can be asked, and may at times be unavailable.',
      ],
    },
  ],
};
