export interface Helpline {
  /** Completes "Please talk to someone now: …". */
  reach: string;
  /** Each number is written here as the replies write it. */
  call: string;
  text?: { to: string; word?: string };
  emergency: string;
}

const NORTH_AMERICA: Helpline = {
  reach: 'call or text 988',
  call: '988',
  text: { to: '988' },
  emergency: '911',
};

const SAMARITANS = { reach: 'call Samaritans on 116 123', call: '116 123' };

/** By the region of the phone's locale. */
export const HELPLINES = {
  US: NORTH_AMERICA,
  CA: NORTH_AMERICA,
  GB: { ...SAMARITANS, text: { to: '85258', word: 'SHOUT' }, emergency: '999' },
  IE: { ...SAMARITANS, text: { to: '50808', word: 'HELLO' }, emergency: '112' },
  AU: {
    reach: 'call Lifeline on 13 11 14',
    call: '13 11 14',
    text: { to: '0477 131 114' },
    emergency: '000',
  },
  NZ: { reach: 'call or text 1737', call: '1737', text: { to: '1737' }, emergency: '111' },
  IN: { reach: 'call Tele-MANAS on 14416', call: '14416', emergency: '112' },
  DE: { reach: 'call TelefonSeelsorge on 0800 1110111', call: '0800 1110111', emergency: '112' },
  FR: { reach: 'call 3114', call: '3114', emergency: '112' },
  ES: { reach: 'call 024', call: '024', emergency: '112' },
  NL: { reach: 'call 113', call: '113', emergency: '112' },
} satisfies Record<string, Helpline>;

export const DIRECTORY = 'findahelpline.com';
