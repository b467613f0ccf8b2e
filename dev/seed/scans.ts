import { subDays } from 'date-fns/subDays';

import { mapViews } from '@/engine/scan/views';
import { services } from '@/services/chosen';
import { photos } from '@/services/photos/photos';
import { raiseFlag } from '@/state/flags';
import { useScans } from '@/state/scan/library';
import type { Capture } from '@/state/scan/measuring';
import { measureAndSave } from '@/state/scan/save';
import type { FamilyId } from '@/types/family';
import type { ViewName } from '@/types/scan';

import { exposeFrame, VIEW_YAWS } from '../camera/sensor';
import { findShape, LIGHT_PRESETS, useSitter, type LightPreset } from '../camera/sitter';
import { takeStill } from '../camera/still';
import { copyToEarlierDays } from './scanCopies';

export const givenOnboarded = (): Promise<void> => raiseFlag('onboardingDone');

export const givenSitter = (sitter: Partial<ReturnType<typeof useSitter.getState>>): void =>
  useSitter.setState(sitter);

interface GivenScan {
  familyId?: FamilyId;
  light?: LightPreset;
  wears?: 'fullBeard';
  daysAgo?: number;
  /** Saves the same views this many times, a day apart. */
  count?: number;
}

/** Puts the practice head through the real rules. Gives the newest scan's ID. */
export async function givenScan({
  familyId = 'oval',
  light = 'good',
  wears,
  daysAgo = 0,
  count = 1,
}: GivenScan = {}): Promise<string> {
  const shape = findShape(familyId);
  const capture = (view: ViewName): Capture => {
    const frame = exposeFrame(shape, VIEW_YAWS[view], LIGHT_PRESETS[light], wears);
    return { frames: [frame.observation], still: takeStill(frame) };
  };
  const captures = mapViews(capture);

  // With no earlier family to lean on, the scan gives the one that was asked for.
  useScans.setState({ latest: null });
  const outcome = await measureAndSave(captures, subDays(services.clock.now(), daysAgo));
  if (!('scan' in outcome)) throw new Error(`The practice head failed a gate: ${outcome.fault}`);
  if (count > 1) await copyToEarlierDays(outcome, captures, count - 1);
  await photos.discardCaptures();
  return outcome.scan.id;
}
