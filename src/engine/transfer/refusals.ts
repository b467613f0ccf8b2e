import { Refusal } from '../failure';

const MEGABYTE = 1_000_000;

/** Sizes are in bytes. `whole` holds for the ZIP both packed and unpacked. */
export const LIMITS = {
  whole: 2000 * MEGABYTE,
  data: 100 * MEGABYTE,
  photo: 20 * MEGABYTE,
  files: 60_000,
};

const inMegabytes = (limit: number): string => `${limit / MEGABYTE} MB`;
const ASK_AGAIN = 'Copy it again, or make a new export.';
const WHICH_FILE = 'Choose the file that Export made, whose name starts with “chairnote”.';

const CAUSES = {
  notZip: `It is not a ZIP file. ${WHICH_FILE} If it was unpacked, zip it again.`,
  cutOff: `The ZIP is cut off or damaged, as when a download stops early. ${ASK_AGAIN}`,
  foreign: `It is not a Chairnote export. ${WHICH_FILE}`,
  nested: 'It holds another ZIP, and no Chairnote export. Unpack it, and choose the ZIP inside.',
  several: 'It holds more than one export. Zip each on its own, and import them in turn.',
  locked: 'The ZIP has a password. Unpack it, and zip it again without one.',
  compression:
    'The ZIP uses a compression that Chairnote cannot read. Unpack it, and zip it again with the usual settings.',
  escapes: 'It has an unsafe path, which leads outside the ZIP. No Chairnote export has one.',
  newer: 'It was made by a newer Chairnote. Update the app to import it.',
  tooLarge: `It is too large. An export can be up to ${LIMITS.whole / MEGABYTE / 1000} GB, packed or unpacked. Export the photos in several parts.`,
  tooMany: `It is too large. An export can hold up to ${LIMITS.files / 1000},000 files.`,
  dataTooLarge: `Its data file is too large. The limit is ${inMegabytes(LIMITS.data)}.`,
  photoTooLarge: `One of its photos is too large. The limit is ${inMegabytes(LIMITS.photo)}.`,
};

/** Why a file cannot be imported, and what to do. */
export const refusal = (cause: keyof typeof CAUSES): Refusal => new Refusal(CAUSES[cause]);

export const damagedData = (place?: string): Refusal =>
  new Refusal(`Its data is damaged or was edited${place ? ` (${place})` : ''}. ${ASK_AGAIN}`);

/** For a file whose list of entries cannot be read. Every ZIP starts with "PK". */
export const unreadableZip = ([first, second]: Uint8Array): Refusal =>
  refusal(first === undefined || (first === 0x50 && second === 0x4b) ? 'cutOff' : 'notZip');
