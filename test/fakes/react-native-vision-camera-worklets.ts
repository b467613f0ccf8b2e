import { phoneCamera } from '../support/phoneCamera';

export const runtimes = [];

export const provider = {
  createRuntimeForThread(thread) {
    runtimes.push(thread);
    return { setOnFrameCallback: (_output, onFrame) => (phoneCamera.onFrame = onFrame) };
  },
};
