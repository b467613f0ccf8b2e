import { Inflate, ZipPassThrough } from 'fflate';

import { Refusal } from '@/engine/failure';
import type { ZipEntry } from '@/engine/transfer/layout';
import { LIMITS, refusal, unreadableZip } from '@/engine/transfer/refusals';

// fflate's own readers take the whole file into memory or never see its directory, and neither
// checks a CRC. So the directory is read here, at the offsets of the ZIP specification.

type Bytes = Uint8Array<ArrayBuffer>;

interface Source {
  size: number;
  read(start: number, size: number): Promise<Bytes>;
}

interface PackedEntry extends ZipEntry {
  method: number;
  crc: number;
  packedSize: number;
  start: number;
}

const END_RECORD = { signature: 0x06054b50, size: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };
const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };
const LOCAL_HEADER_SIZE = 30;
const LONGEST_COMMENT = 0xffff;
const READ_AHEAD = 2_000_000;
const SEE_ZIP64 = 0xffffffff;
const [STORED, DEFLATED] = [0, 8];
// Deflate expands a thousandfold at most, so a false size is caught within 16 MB.
const INFLATE_STEP = 16_000;

/** Reads ahead, since each read of a file costs a trip to another process. */
export function openBytes(file: Blob): Source {
  let held = { start: 0, bytes: new Uint8Array() };
  return {
    size: file.size,
    async read(start, size) {
      if (start < held.start || start + size > held.start + held.bytes.length) {
        const slice = file.slice(start, start + Math.max(size, READ_AHEAD));
        held = { start, bytes: new Uint8Array(await slice.arrayBuffer()) };
      }
      return held.bytes.subarray(start - held.start, start - held.start + size);
    },
  };
}

const viewAt = async (file: Source, start: number, size: number): Promise<DataView> =>
  new DataView((await file.read(start, size)).slice().buffer);
const read16 = (view: DataView, at: number): number => view.getUint16(at, true);
const read32 = (view: DataView, at: number): number => view.getUint32(at, true);
const read64 = (view: DataView, at: number): number => Number(view.getBigUint64(at, true));

async function findDirectory(
  file: Source,
): Promise<{ count: number; size: number; start: number }> {
  const tailSize = Math.min(file.size, ZIP64_LOCATOR.size + END_RECORD.size + LONGEST_COMMENT);
  const tail = await viewAt(file, file.size - tailSize, tailSize);
  let end = tailSize - END_RECORD.size;
  while (read32(tail, end) !== END_RECORD.signature) end--;

  const locator = end - ZIP64_LOCATOR.size;
  if (locator < 0 || read32(tail, locator) !== ZIP64_LOCATOR.signature)
    return {
      count: read16(tail, end + 10),
      size: read32(tail, end + 12),
      start: read32(tail, end + 16),
    };
  const record = await viewAt(file, read64(tail, locator + 8), 56);
  return { count: read64(record, 32), size: read64(record, 40), start: read64(record, 48) };
}

/** A figure that is too wide for its field lies in the Zip64 extra field, in the same order. */
function widen(view: DataView, extras: number, figures: number[]): number[] {
  if (!figures.includes(SEE_ZIP64)) return figures;
  let at = extras;
  while (read16(view, at) !== 1) at += 4 + read16(view, at + 2);
  at -= 4;
  return figures.map((figure) => (figure === SEE_ZIP64 ? read64(view, (at += 8)) : figure));
}

async function readDirectory(file: Source): Promise<PackedEntry[]> {
  const directory = await findDirectory(file);
  if (directory.count > LIMITS.files) throw refusal('tooMany');
  const view = await viewAt(file, directory.start, directory.size);
  const names = new TextDecoder();
  let next = 0;
  return Array.from({ length: directory.count }, () => {
    const at = next;
    if (read32(view, at) !== DIRECTORY_HEADER.signature) throw refusal('cutOff');
    const name = new Uint8Array(view.buffer, at + DIRECTORY_HEADER.size, read16(view, at + 28));
    const extras = name.byteOffset + name.length;
    next = extras + read16(view, at + 30) + read16(view, at + 32);
    const narrow = [24, 20, 42].map((offset) => read32(view, at + offset));
    const [size = 0, packedSize = 0, start = 0] = widen(view, extras, narrow);
    return {
      path: names.decode(name),
      isEncrypted: (read16(view, at + 8) & 1) === 1,
      method: read16(view, at + 10),
      crc: view.getInt32(at + 16, true),
      size,
      packedSize,
      start,
    };
  });
}

export async function listEntries(file: Source): Promise<PackedEntry[]> {
  try {
    return await readDirectory(file);
  } catch (error) {
    // Reading past either end of a view is how a missing or broken record shows.
    throw error instanceof Refusal ? error : unreadableZip(await file.read(0, 2));
  }
}

async function readPacked(file: Source, { start, packedSize }: PackedEntry): Promise<Bytes> {
  const header = await viewAt(file, start, LOCAL_HEADER_SIZE);
  return file.read(start + LOCAL_HEADER_SIZE + read16(header, 26) + read16(header, 28), packedSize);
}

/** Throws as soon as there is more than the stated size. */
function inflate(packed: Uint8Array, size: number): Bytes {
  const bytes = new Uint8Array(size);
  let filled = 0;
  const stream = new Inflate((chunk) => {
    bytes.set(chunk, filled);
    filled += chunk.length;
  });
  for (let at = 0; at < packed.length; at += INFLATE_STEP)
    stream.push(packed.subarray(at, at + INFLATE_STEP), at + INFLATE_STEP >= packed.length);
  return bytes;
}

function crcOf(bytes: Uint8Array): number {
  const entry = new ZipPassThrough('');
  entry.ondata = () => undefined;
  entry.push(bytes, true);
  return entry.crc;
}

export async function readEntry(file: Source, entry: PackedEntry): Promise<Bytes> {
  if (entry.method !== STORED && entry.method !== DEFLATED) throw refusal('compression');
  const bytes = await readPacked(file, entry)
    .then((packed) => (entry.method === STORED ? packed : inflate(packed, entry.size)))
    .catch(() => null);
  if (bytes?.length !== entry.size || crcOf(bytes) !== entry.crc) throw refusal('cutOff');
  return bytes;
}
