import { act, screen } from '@testing-library/react-native';
import { millisecondsInDay as DAY } from 'date-fns/constants';

import { currentTier } from '@/state/access';

import { skipTime } from '../../../dev/clock';
import { deliverLateAnswers } from '../../../dev/store/counter';
import { readLedger, signedIn } from '../../../dev/store/ledger';
import { given, killApp, openApp, openHome, tap, wait } from '../../support/app';
import { onTierChange } from '../../support/tier';

/** On the paywall: picks the plan, taps the main button and confirms the store's sheet. */
export async function buyPlan(name = 'Yearly') {
  await tap(new RegExp(`^${name},`));
  await tap(new RegExp(`^(Buy|Switch to|Resume) ${name}`));
  await tap('Confirm purchase');
}

export async function charges() {
  return signedIn(await act(readLedger)).charges.map(({ productId }) => productId);
}

export async function letLateAnswersArrive() {
  await act(async () => deliverLateAnswers());
  await wait();
}

export const offeredPlans = () =>
  screen
    .queryAllByLabelText(/^(Monthly|Yearly|Lifetime),/)
    .map(({ props }) => props.accessibilityLabel);

/** A free user opens the paywall from the Routine tab, with the store set to behave so. */
export async function openOffers(conditions = {}) {
  await openHome();
  await given('givenStore', conditions);
  await reopenOffers();
}

export async function reopenOffers() {
  await tap('Routine');
  await tap('Unlock with Pro');
}

export async function openSettingsAsPro(plan, conditions = {}) {
  await openHome();
  await given('givenStore', conditions);
  await given('givenPro', plan);
  await tap('Settings');
}

/** Every tier that he passes through while the steps run, however briefly. */
export async function tiersDuring(steps) {
  const tiers = [currentTier()];
  const stop = onTierChange(() => tiers.push(currentTier()));
  await steps().finally(stop);
  return tiers;
}

export const expectTier = (tier) => expect(currentTier()).toBe(tier);

export async function relaunchAfter(days, path = '/settings') {
  await killApp();
  skipTime(days * DAY);
  await openApp(path);
}
