import { Buffer } from 'buffer';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { encode } from 'jpeg-js';

import { captureFolder } from '@/services/photos/folders';
import type { RgbaImage } from '@/types/observation';

import type { Patch } from './portrait';

export function saveJpeg({ pixels }: { patches: Patch[]; pixels: RgbaImage }): string {
  // The encoder expects Node's global.
  globalThis.Buffer ??= Buffer;
  const file = new File(captureFolder(), `${randomUUID()}.jpg`);
  file.write(new Uint8Array(encode(pixels, 90).data));
  return file.uri;
}
