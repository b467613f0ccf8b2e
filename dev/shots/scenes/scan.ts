import { describeFailure } from '@/engine/failure';

import { LIGHT_PRESETS } from '../../camera/sitter';
import type { Scene } from '../shoot';

export const scene: Scene = async (app, shoot) => {
  for (const panel of [1, 2, 3]) {
    await app.see('Not now');
    await shoot(`onboarding-${panel}`);
    await app.tap(panel < 3 ? 'Continue' : 'Start scan');
  }
  await app.given('givenSitter', { trouble: 'denied' });
  await app.tap('Use the practice camera');
  await shoot('denied');
  await app.tap('Open settings');
  await shoot('site-settings');
  await app.given('givenSitter', { trouble: 'busy' });
  await app.tap('Check again');
  await shoot('busy');
  await app.given('givenSitter', { trouble: 'modelFails' });
  await app.tap('Try again');
  await app.see('did not load');
  await app.tap('Try again');
  await app.see('It still did not load');
  await shoot('no-model');
  await app.given('givenSitter', { trouble: 'staysFacingFront', wears: 'sunglasses' });
  await app.tap('Try again');
  await shoot('tips');

  await app.tap('Begin');
  await app.see('Take off your sunglasses');
  await shoot('covered');
  await app.given('givenSitter', { wears: null });
  await app.tap('Retry');
  await app.see('Turn further left');
  await shoot('turning');
  await app.see('Keep trying');
  await shoot('stuck');
  await app.given('givenSitter', { trouble: 'leavesThePhoto' });
  await app.tap('Keep trying');
  await app.see('Scan could not be measured');
  await shoot('unmeasured');
  await app.given('givenSitter', { trouble: 'staysFacingFront', light: LIGHT_PRESETS.medium });
  await app.tap('Retry');
  await app.see('More light would help');
  await shoot('light-hint');
  await app.given('givenSitter', { trouble: null });
  await app.see('retake what is marked');
  await shoot('review');
  await app.tap('Cancel');
  await shoot('discard');
  await app.tap('Keep my views');
  await app.given('givenSitter', { light: LIGHT_PRESETS.dim });
  await app.tap('Retake front');
  await app.see('Take the front view again');
  await shoot('weak-front');
  await app.given('givenScanStage', { name: 'processing' });
  await shoot('processing');
  await app.given('givenScanStage', { name: 'unsaved', message: describeFailure('ENOSPC') });
  await shoot('unsaved');

  await app.tap('Practice controls');
  await app.tap('Camera');
  await shoot('practice-controls');
};
