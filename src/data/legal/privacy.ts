import type { LegalDocument } from './types';

export const privacy: LegalDocument = {
  title: 'Privacy',
  summary:
    'Your face stays on your phone. There is no account, no advertising and no tracking across apps.',
  sections: [
    {
      heading: 'What stays on your device',
      paragraphs: [
        'Scan photos, measurements, results, your hair profile, card, haircut log, routine and Coach conversation are worked out and stored on this device. Scan data is never uploaded.',
        'They are also kept out of iCloud and Android backups. To take them to a new phone, export them and import the file there. Photos carry no location or camera details.',
        'In a browser, everything is kept in that browser’s storage. Chairnote asks it not to clear them, but clearing the site’s data deletes them.',
      ],
    },
    {
      heading: 'The camera and your photos',
      paragraphs: [
        'The camera is on only during a scan, or while you photograph a haircut. A scan keeps three photos, and discards every other frame. Your face is measured for its proportions, and never used to identify you.',
        'When you add a haircut photo from your library, Chairnote gets that photo alone, and keeps a smaller copy.',
        'On a phone, the face is found by Google’s ML Kit, which runs on the device. ML Kit can send Google technical reports, such as the device model, the app version, an identifier for the installation, and how often and how fast it ran. They never hold images or measurements. Chairnote removes the part that sends them on Android. On an iPhone they cannot be switched off.',
      ],
    },
    {
      heading: 'Cloud Coach',
      paragraphs: [
        'Cloud Coach is off until you agree to it. A Cloud question sends the text you typed, the titles of up to ten active routine steps, your completion rate for the last seven days, and a random ID made for this device.',
        'It never sends scans, photos, measurements, your family, profile, palette, guidance, card, haircut log or local Coach answers. Anything that you type into a question or a step title is sent as you wrote it.',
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
        'Reminders are scheduled on the device. They, the widget and the live activity can show the titles of your routine steps to anyone who sees your screen. What the widget shows stays out of backups too.',
      ],
    },
    {
      heading: 'Export, import and delete',
      paragraphs: [
        'Settings lets you export your data at any time. Photos leave the device only if you choose to include or share them. An export is not encrypted, so anyone who has the file can read it. An import is read on this device, and never turns Cloud Coach on.',
        'You can delete a scan, a haircut, or all your data. Chairnote keeps a spare copy of your notes on this device in case their file is damaged. What you delete leaves that copy too, so only an export that you made can bring it back. A purchase can still be restored.',
      ],
    },
  ],
};
