import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { cpSync } from 'node:fs';

import { unpackFaceModels } from './faceModels';

type Environment = Record<string, string>;
export const PLATFORMS = ['web', 'ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

export const PRACTICE_SERVICES: Environment = { CHAIRNOTE_SERVICES: 'dev/chosen' };
export const PRACTICE_BUILD = '.cache/practice';
export const releaseBuild = (platform: Platform): string => `dist/${platform}`;

/**
 * The page and the face models with their runtime. They are gathered outside public/, because Expo would
 * copy that folder into phone builds too.
 */
export function gatherWebFiles(): Environment {
  const folder = '.cache/public';
  cpSync('web', folder, { recursive: true });
  unpackFaceModels();
  cpSync('assets/models', `${folder}/face-model`, { recursive: true });
  for (const file of ['js', 'wasm'].map((ending) => `litert_wasm_compat_internal.${ending}`))
    cpSync(require.resolve(`@litertjs/core/wasm/${file}`), `${folder}/face-model/${file}`);
  return { EXPO_PUBLIC_FOLDER: folder };
}

export function runExpo(args: string[], environment: Environment): ChildProcess {
  // Expo needs no account or network for any of this. The caller's own settings win.
  const defaults = {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
  };
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env: { ...defaults, ...process.env, ...environment },
  });
}

async function exportApp(
  platform: Platform,
  folder: string,
  environment: Environment,
  args: string[] = [],
): Promise<void> {
  const webFiles = platform === 'web' ? gatherWebFiles() : {};
  const expo = runExpo(['export', '--platform', platform, '--output-dir', folder, ...args], {
    ...webFiles,
    ...environment,
  });
  const [code] = await once(expo, 'exit');
  if (code !== 0) throw new Error(`The ${platform} export failed.`);
}

export function exportRelease(platform: Platform): Promise<void> {
  // Hermes ships no compiler for Linux on Arm.
  const args = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  // As in a store build, a source map takes the debugging tables (1 MB) out of the bytecode.
  if (platform !== 'web') args.push('--source-maps');
  return exportApp(platform, releaseBuild(platform), { CHAIRNOTE_SERVICES: '' }, args);
}

/** The web app with dev/ switched on, for browser tests, screenshots and benchmarks. */
export const exportPractice = (): Promise<void> =>
  exportApp('web', PRACTICE_BUILD, PRACTICE_SERVICES);
