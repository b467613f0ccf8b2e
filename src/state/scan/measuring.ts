import { cropOf } from '@/engine/face/trace';
import { analyzeScan, type JudgedViews } from '@/engine/scan/analyze';
import { judgeView, type SoundView } from '@/engine/scan/judgeView';
import type { Observation, Still } from '@/types/observation';
import type { Retake, ViewName } from '@/types/scan';

export interface Capture {
  frames: Observation[];
  still: Still;
}

export type Captures = Record<ViewName, Capture>;

const checks = new WeakMap<Capture, Promise<SoundView | Retake>>();

async function traceAndJudge(
  view: ViewName,
  { frames, still: { pixels, trace } }: Capture,
): Promise<SoundView | Retake> {
  const last = frames.at(-1);
  if (!last?.face) return judgeView(view, { frames, pixels, traced: null });
  const { x, y, size, angle } = cropOf(last.face.landmarks);
  const scale = pixels.width / last.width;
  const traced = await trace({ x: x * scale, y: y * scale, size: size * scale, angle });
  return judgeView(view, { frames, pixels, traced });
}

/** Measures a captured view, once however often it is asked. It rejects if the model cannot run. */
export function checkView(view: ViewName, capture: Capture): Promise<SoundView | Retake> {
  const check = checks.get(capture) ?? traceAndJudge(view, capture);
  checks.set(capture, check);
  return check;
}

export const checkViews = async ({ front, left, right }: Captures): Promise<JudgedViews> => ({
  front: await checkView('front', front),
  left: await checkView('left', left),
  right: await checkView('right', right),
});

export async function findRetake(captures: Captures): Promise<Retake | null> {
  const analysis = analyzeScan(await checkViews(captures), null);
  return analysis.status === 'failed' ? analysis : null;
}
