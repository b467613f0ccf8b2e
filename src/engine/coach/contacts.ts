import { DIRECTORY, HELPLINES, type Helpline } from '@/data/coach/refusals/helplines';

export interface Contact {
  by: 'call' | 'text' | 'web';
  label: string;
  url: string;
}

type Written = Contact & { written: string };

const digitsOf = (number: string): string => number.replace(/ /g, '');

const toCall = (number: string): Written => ({
  written: number,
  by: 'call',
  label: `Call ${number}`,
  url: `tel:${digitsOf(number)}`,
});

function listWays({ call, text, emergency }: Helpline): Written[] {
  const calls = [toCall(call), toCall(emergency)];
  if (!text) return calls;
  const whom = text.word ? `${text.word} to ${text.to}` : text.to;
  const url = `sms:${digitsOf(text.to)}`;
  return [...calls, { written: `text ${whom}`, by: 'text', label: `Text ${whom}`, url }];
}

const KNOWN: readonly Written[] = [
  ...Object.values(HELPLINES).flatMap(listWays),
  { written: DIRECTORY, by: 'web', label: DIRECTORY, url: `https://${DIRECTORY}` },
];

/** The ways to reach help that a reply gives, in its order. It reads stored replies too. */
export function findContacts(answer: string): Contact[] {
  const found = KNOWN.flatMap(({ written, ...contact }) => {
    const at = answer.search(new RegExp(`\\b${written}\\b`));
    return at < 0 ? [] : { contact, end: at + written.length };
  }).sort((a, b) => a.end - b.end);
  return [...new Map(found.map(({ contact }) => [contact.url, contact])).values()];
}
