import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { compileModel } from '@/services/faceModel/liteRt';
import type { FaceModels } from '@/types/observation';

import { readFaceModel } from '../../scripts/faceModels';

const RUNTIME_FOLDER = join(dirname(require.resolve('@litertjs/core/package.json')), 'wasm');

/** LiteRT expects to be in a browser or a web worker, so Node is given a worker's globals. */
function poseAsWorker(): void {
  const importScripts = (file: string): void => {
    const run = new Function('require', '__dirname', `${readFileSync(file)}; return ModuleFactory`);
    Object.assign(globalThis, { ModuleFactory: run(require, RUNTIME_FOLDER) });
  };
  Object.assign(globalThis, { self: globalThis, importScripts });
}

/** The app's own models, for the command line, benchmarks and tests. */
export async function loadNodeModels(): Promise<FaceModels> {
  poseAsWorker();
  // As it loads, LiteRT warns that there is no GPU, which we do not use.
  const { warn } = console;
  console.warn = () => undefined;
  try {
    return {
      landmarks: await compileModel(RUNTIME_FOLDER, new Uint8Array(readFaceModel('face_landmark'))),
      finder: await compileModel(
        RUNTIME_FOLDER,
        new Uint8Array(readFaceModel('face_detection_short_range')),
      ),
    };
  } finally {
    console.warn = warn;
  }
}
