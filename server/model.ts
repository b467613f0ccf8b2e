import axios, { isAxiosError } from 'axios';

import type { CloudQuestion } from '@/types/cloud';

import { readCompletion } from './completion';
import { HttpError } from './httpError';
import { buildMessages } from './prompt';
import { findObjection } from './screening';
import type { ModelSettings } from './settings';

type AskModel = (body: CloudQuestion, call: AbortController) => Promise<string>;

const LARGEST_REPLY_BYTES = 256 * 1024;

// Both llama.cpp and Ollama take these. The seed is for the same answer to the same question, and
// reasoning would spend the time and the tokens before any answer came.
const SAMPLING = {
  stream: false,
  max_tokens: 300,
  temperature: 0.3,
  seed: 1,
  reasoning_effort: 'none',
};

const modelFailed = (cause: string | number = 'FAILED'): HttpError =>
  new HttpError(502, `MODEL_${cause}`, 'The model gave no answer.');

export function connectModel(settings: ModelSettings): AskModel {
  const client = axios.create({
    baseURL: settings.url,
    headers: settings.key ? { Authorization: `Bearer ${settings.key}` } : {},
    maxContentLength: LARGEST_REPLY_BYTES,
    // A question goes to the address that the operator named, and nowhere else.
    maxRedirects: 0,
    proxy: false,
  });
  let runningCalls = 0;

  return async (body, call) => {
    // There is no queue: the app answers locally at once, which is better than a long wait.
    if (runningCalls >= settings.concurrentCalls)
      throw new HttpError(503, 'MODEL_BUSY', 'The Coach is busy. Try again shortly.');

    runningCalls += 1;
    const deadline = setTimeout(
      () => call.abort(new HttpError(504, 'MODEL_TIMEOUT', 'The model took too long.')),
      settings.timeoutMs,
    );
    try {
      const request = { model: settings.name, messages: buildMessages(body), ...SAMPLING };
      const reply = await client.post('/chat/completions', request, { signal: call.signal });
      const answer = readCompletion(reply.data);
      if (answer === null) throw modelFailed('NO_ANSWER');
      const objection = findObjection(answer);
      if (objection) throw modelFailed(objection);
      return answer;
    } catch (error) {
      call.signal.throwIfAborted();
      // The model's own error can quote the question, so only its status is kept.
      throw isAxiosError(error) ? modelFailed(error.response?.status ?? error.code) : error;
    } finally {
      clearTimeout(deadline);
      runningCalls -= 1;
    }
  };
}
