import { createStore, getMany, setMany } from 'idb-keyval';

export const photoDatabase = createStore('chairnote-photos', 'photos');

export const jpegOf = (bytes: Uint8Array<ArrayBuffer>): Blob =>
  new Blob([bytes], { type: 'image/jpeg' });

// Fetching a data URL takes a hundred times as long.
function decodeDataUrl(url: string): Blob {
  const text = atob(url.slice(url.indexOf(',') + 1));
  const bytes = new Uint8Array(text.length);
  for (let at = 0; at < text.length; at++) bytes[at] = text.charCodeAt(at);
  return jpegOf(bytes);
}

export const photoAt = async (url: string): Promise<Blob> =>
  url.startsWith('data:') ? decodeDataUrl(url) : (await fetch(url)).blob();

/** Release 1.0.0 stored data URLs. */
export async function readPhotos(paths: string[]): Promise<(Blob | undefined)[]> {
  const stored = await getMany<Blob | string | undefined>(paths, photoDatabase);
  return stored.map((photo) => (typeof photo === 'string' ? decodeDataUrl(photo) : photo));
}

export const writePhotos = (photos: [path: string, photo: Blob][]): Promise<void> =>
  setMany(photos, photoDatabase);
