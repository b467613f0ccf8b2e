import { decode, encode } from 'jpeg-js';

import { Directory, File, Paths } from './expo-file-system';

export const SaveFormat = { JPEG: 'jpeg' };

let savedCount = 0;

// The result is blank, at the size asked for. As on iOS, it gets an EXIF segment of its own.
function save(size) {
  const folder = new Directory(Paths.cache, 'ImageManipulator');
  folder.create({ idempotent: true });
  const file = new File(folder, `${savedCount++}.jpg`);
  const data = Buffer.alloc(size.width * size.height * 4);
  file.write(encode({ ...size, data, exifBuffer: Buffer.from('\0MM') }).data);
  return { uri: file.uri, ...size };
}

export const ImageManipulator = {
  manipulate(uri) {
    let asked = null;
    const context = {
      resize(size) {
        asked = size;
        return context;
      },
      async renderAsync() {
        const { width, height } = asked ?? decode(await new File(uri).bytes());
        return { width, height, saveAsync: async () => save({ width, height }), release() {} };
      },
      release() {},
    };
    return context;
  },
};
