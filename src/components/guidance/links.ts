import { router } from 'expo-router';

import type { FamilyId } from '@/types/family';
import type { GuidanceKind } from '@/types/guidance';

export const tabHref = (scanId: string, kind: GuidanceKind): string =>
  `/result/${scanId}?tab=${kind}`;

export function openBarberCard(styleIds: readonly string[], family: FamilyId): void {
  router.navigate({ pathname: '/barber-card', params: { styles: styleIds.join(), family } });
}

export const openHairProfile = (): void => router.navigate('/hair-profile');

export function openExampleCard(from: 'result' | 'paywall'): void {
  router.navigate({ pathname: '/example-card', params: { from } });
}
