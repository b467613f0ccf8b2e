import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';

import { takeTurns } from '@/engine/takeTurns';
import type { RunModel } from '@/types/observation';

import { loadOnce } from './loadOnce';

export const loadPhoneModel = loadOnce(async (): Promise<RunModel> => {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro's configuration unpacks this asset.
  const modelAsset: number = require('../../../assets/models/face_landmark.tflite');
  // The library cannot open a bundled asset in an Android release, so it is given a file.
  const { localUri } = await Asset.fromModule(modelAsset).downloadAsync();
  if (!localUri) throw new Error('The face model is missing.');
  // With no delegate it runs on the processor, and gives the numbers that every other device does.
  const model = await loadTensorflowModel({ url: localUri }, []);
  // The library has one set of buffers, so runs take turns and their results are copied out.
  const inTurn = takeTurns();
  return (input) =>
    inTurn(async () =>
      (await model.run([input.buffer])).map((output) => new Float32Array(output).slice()),
    );
});
