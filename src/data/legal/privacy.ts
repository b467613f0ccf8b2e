import type { LegalDocument } from './types';

export const privacy: LegalDocument = {
  title: 'Privacy',
  summary:
    'Your face stays on your phone. There is no account, no advertising and no tracking across apps.',
  sections: [
    {
      heading: 'What stays on your device',
      paragraphs: [
        'Scan photos, measurements, results, your hair profile, routine and Coach thread are worked out and stored on this device. Scan data is never uploaded.',
        'They are also kept out of iCloud and Android backups, so they do not move to a new phone. Photos carry no location or camera details. In a browser, everything is kept in that browser’s storage.',
      ],
    },
    {
      heading: 'The camera',
      paragraphs: [
        'The camera is on only during a scan. Three photos are kept, and every other frame is discarded. Your face is measured for its proportions, and never used to identify you.',
        'On a phone, the face is found by Google’s ML Kit, which runs on the device. ML Kit can send Google technical reports, such as the device model, the app version, an identifier for the installation, and how often and how fast it ran. They never hold images or measurements. Chairnote removes the part that sends them on Android. On an iPhone they cannot be switched off.',
      ],
    },
    {
      heading: 'Cloud Coach',
      paragraphs: [
        'Cloud Coach is off until you agree to it. A Cloud question sends the text you typed, the titles of up to ten active routine steps, your completion rate for the last seven days, and a random ID made for this device.',
        'It never sends scans, photos, measurements, your family, profile, palette, guidance or local Coach answers. Anything that you type into a question or a step title is sent as you wrote it.',
        'Chairnote’s server passes the question and routine details to a language model, and neither stores nor logs them. It uses the ID and your network address only to limit how often it is asked. Turning Cloud Coach off deletes the ID.',
      ],
    },
    {
      heading: 'Purchases',
      paragraphs: [
        'Your app store handles payment under its own privacy policy. Chairnote asks it which plan you have, and never sees your name or card.',
      ],
    },
    {
      heading: 'Reminders and the widget',
      paragraphs: [
        'Reminders are scheduled on the device. They, the widget and the live activity can show the titles of your routine steps to anyone who sees your screen.',
      ],
    },
    {
      heading: 'Export and delete',
      paragraphs: [
        'Settings lets you export your data at any time. Photos leave the device only if you choose to include or share them.',
        'You can delete one scan, or all your data. Chairnote keeps no copy, so it cannot be brought back. A purchase can still be restored.',
      ],
    },
  ],
};
