import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';

import type { ViewName } from '@/types/scan';

const HEIC_ADVICE = 'is a HEIC photo, which cannot be read here. Save it as JPEG, PNG or WebP.';

/** The names in a folder that match, whatever their letter case. */
export async function findFiles(folder: string, pattern: string): Promise<string[]> {
  const found = await stat(folder).catch(() => null);
  if (!found) throw new Error('There is no such folder.');
  if (!found.isDirectory())
    throw new Error('This is a file. Give the folder that holds the three photos.');
  const wanted = new RegExp(`^${pattern}$`, 'i');
  return (await readdir(folder)).filter((name) => wanted.test(name)).sort();
}

/** Puts the file's name in front of whatever goes wrong with it. */
export async function readNamed<Read>(
  folder: string,
  name: string,
  read: (bytes: Buffer) => Read | Promise<Read>,
): Promise<Read> {
  const unreadable = (error: Error): never => {
    throw new Error(`${name} could not be read. ${error.message.split('\n')[0]}`);
  };
  const bytes = await readFile(join(folder, name)).catch(unreadable);
  // Renaming an iPhone's photo to .jpg does not change what is in it.
  if (/^ftyp(hei|hev|mif1|msf1)/.test(bytes.toString('latin1', 4, 12)))
    throw new Error(`${name} ${HEIC_ADVICE}`);
  return Promise.resolve(bytes).then(read).catch(unreadable);
}

export async function findPhoto(folder: string, view: ViewName): Promise<string> {
  const [name, ...others] = await findFiles(folder, `${view}\\.(jpe?g|png|webp)`);
  if (others.length > 0)
    throw new Error(`${[name, ...others].join(' and ')} are the same view. Keep only one.`);
  if (name) return name;
  const [heic] = await findFiles(folder, `${view}\\.hei[cf]`);
  throw new Error(
    heic
      ? `${heic} ${HEIC_ADVICE}`
      : `${view}.jpg is missing. It may also be a .jpeg, .png or .webp.`,
  );
}
