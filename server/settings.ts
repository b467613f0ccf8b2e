import { isIP } from 'node:net';

import { CLOUD_TIMEOUT_MS } from '@/engine/cloud/contract';
import { LOOPBACK_URL } from '@/engine/cloud/serverUrl';

type Environment = Record<string, string | undefined>;

export interface ModelSettings {
  url: string;
  name: string | undefined;
  key: string | undefined;
  timeoutMs: number;
  concurrentCalls: number;
}

export interface LimitSettings {
  perId: number;
  perAddress: number;
  redisUrl: string | undefined;
}

export interface ServerSettings {
  host: string;
  port: number;
  allowedOrigins: string[] | RegExp;
  trustedProxies: string[] | false;
  model: ModelSettings;
  limits: LimitSettings;
}

const MODEL_URL_HELP =
  'Set COACH_MODEL_URL to the base of a chat-completions server that you host, ending in /v1. ' +
  'For llama.cpp that is http://127.0.0.1:8080/v1, and for Ollama http://127.0.0.1:11434/v1.';

// Leaves the reply time to reach the app before the app gives up.
const LONGEST_MODEL_TIMEOUT_MS = CLOUD_TIMEOUT_MS - 2000;

const isWebUrl = (text: string): boolean => /^https?:\/\//i.test(text) && URL.canParse(text);

function toModelUrl(text = ''): string {
  if (!isWebUrl(text) || !/\/v1\/?$/.test(text)) throw new Error(MODEL_URL_HELP);
  return text;
}

function toOrigin(text: string): string {
  if (isWebUrl(text)) return new URL(text).origin;
  throw new Error(`Set COACH_ORIGINS to origins such as https://app.example.com, not "${text}".`);
}

function toProxy(text: string): string {
  if (text === 'loopback' || isIP(text.replace(/\/\d+$/, ''))) return text;
  throw new Error(
    `Set COACH_TRUSTED_PROXIES to addresses, CIDR ranges or loopback, not "${text}".`,
  );
}

function toRedisUrl(text: string | undefined): string | undefined {
  if (text === undefined || (/^rediss?:\/\//.test(text) && URL.canParse(text))) return text;
  throw new Error('Set COACH_REDIS_URL to an address that starts with redis:// or rediss://.');
}

/** Throws a message that says what to set. */
export function readSettings(environment: Environment): ServerSettings {
  const text = (name: string): string | undefined => environment[name]?.trim() || undefined;
  const list = (name: string): string[] | undefined => text(name)?.match(/[^\s,]+/g) ?? undefined;
  const whole = (name: string, usual: number, least = 1, most = 1_000_000_000): number => {
    const value = Number(text(name) ?? usual);
    if (Number.isInteger(value) && value >= least && value <= most) return value;
    throw new Error(`Set ${name} to a whole number from ${least} to ${most}, not "${text(name)}".`);
  };

  return {
    host: text('COACH_HOST') ?? '127.0.0.1',
    port: whole('PORT', 8787, 0, 65_535),
    allowedOrigins: list('COACH_ORIGINS')?.map(toOrigin) ?? LOOPBACK_URL,
    trustedProxies: list('COACH_TRUSTED_PROXIES')?.map(toProxy) ?? false,
    model: {
      url: toModelUrl(text('COACH_MODEL_URL')),
      name: text('COACH_MODEL'),
      key: text('COACH_MODEL_KEY'),
      timeoutMs: whole('COACH_MODEL_TIMEOUT_MS', 12_000, 1, LONGEST_MODEL_TIMEOUT_MS),
      concurrentCalls: whole('COACH_MODEL_CALLS', 16),
    },
    limits: {
      perId: whole('COACH_LIMIT_PER_ID', 30),
      perAddress: whole('COACH_LIMIT_PER_ADDRESS', 150),
      redisUrl: toRedisUrl(text('COACH_REDIS_URL')),
    },
  };
}
