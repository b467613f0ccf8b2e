// Plain JavaScript, because Metro's configuration runs it, on EAS as well as here.
const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const PACK = '@mediapipe/face_mesh/face_mesh_solution_packed_assets.data';

/** MediaPipe's models (Apache-2.0). The loader script beside the pack lists these ranges. */
const MODELS = {
  face_landmark: {
    range: [2_495_952, 3_737_848],
    sha256: 'c603fa6149219a3e9487dc9abd7a0c24474c77263273d24868378cdf40aa26d1',
  },
  face_detection_short_range: {
    range: [3_757_224, 3_986_256],
    sha256: '3bc182eb9f33925d9e58b5c8d59308a760f4adea8f282370e428c51212c26633',
  },
};

/** @param {keyof typeof MODELS} name */
function readFaceModel(name) {
  const { range, sha256 } = MODELS[name];
  const model = readFileSync(require.resolve(PACK)).subarray(...range);
  if (createHash('sha256').update(model).digest('hex') !== sha256)
    throw new Error(`${PACK} does not hold the ${name} model that the scan was calibrated for.`);
  return model;
}

/** Writes the models into assets/models, where the app's bundles take them from. */
function unpackFaceModels() {
  const folder = join(__dirname, '../assets/models');
  mkdirSync(folder, { recursive: true });
  for (const name of Object.keys(MODELS)) {
    const [file, model] = [join(folder, `${name}.tflite`), readFaceModel(name)];
    // Rewriting an unchanged file would reload a running app.
    if (!existsSync(file) || !readFileSync(file).equals(model)) writeFileSync(file, model);
  }
}

module.exports = { readFaceModel, unpackFaceModels };
