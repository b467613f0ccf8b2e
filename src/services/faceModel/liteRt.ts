import { getGlobalLiteRtPromise, loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';

import type { RunModel } from '@/types/observation';

/** The build without relaxed SIMD, whose sums would differ from one processor to the next. */
const LITE_RT_SCRIPT = 'litert_wasm_compat_internal.js';

/** Readies a model on LiteRT's processor runtime, which the browser and Node share. */
export async function compileModel(
  runtimeFolder: string,
  source: string | Uint8Array,
): Promise<RunModel> {
  // The runtime would log its start-up notes as errors. Its real failures are thrown.
  Object.assign(globalThis, { Module: { printErr() {} } });
  await (getGlobalLiteRtPromise() ?? loadLiteRt(`${runtimeFolder}/${LITE_RT_SCRIPT}`));
  const model = await loadAndCompile(source, { accelerator: 'wasm' });
  const shape = model.getInputDetails()[0]?.shape;
  return async (values) => {
    const input = new Tensor(values, shape);
    const outputs = await model.run(input).finally(() => input.delete());
    const results = outputs.map((output) => new Float32Array(output.toTypedArray()));
    outputs.forEach((output) => output.delete());
    return results;
  };
}
