import { phoneCamera } from '../support/phoneCamera';

export async function loadTensorflowModel({ url }, delegates) {
  if (phoneCamera.isModelBroken || !url.startsWith('file://') || delegates.length > 0)
    throw new Error('TFLite: Failed to load the model!');
  // As the library does, it runs on another thread and hands back the same buffers every time.
  const buffers = [];
  let isRunning = false;
  return {
    async run([input]) {
      if (isRunning) throw new Error('TFLite: The input was overwritten during a run.');
      isRunning = true;
      const outputs = await phoneCamera.runModel(new Float32Array(input));
      outputs.forEach((output, index) => (buffers[index] ??= output).set(output));
      isRunning = false;
      return buffers.map(({ buffer }) => buffer);
    },
  };
}
