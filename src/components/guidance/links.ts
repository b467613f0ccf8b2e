import { router } from 'expo-router';

import type { FamilyId } from '@/types/family';
import type { GuidanceKind, StyleKind } from '@/types/guidance';
import type { StyleId } from '@/types/styleIds';

export const tabHref = (scanId: string, kind: GuidanceKind): string =>
  `/result/${scanId}?tab=${kind}`;

export function openBarberCard(styleIds: readonly string[], family: FamilyId | null): void {
  router.navigate({
    pathname: '/barber-card',
    params: { styles: styleIds.join(), ...(family && { family }) },
  });
}

/** Without a scan, the style is judged by his latest one. */
export const openStyle = (id: StyleId, scanId?: string): void =>
  router.navigate(scanId ? `/style/${id}?scanId=${scanId}` : `/style/${id}`);

export const openHairProfile = (first?: StyleKind): void =>
  router.navigate(first === 'beard' ? '/hair-profile?kind=beard' : '/hair-profile');

export function openExampleCard(from: 'result' | 'paywall'): void {
  router.navigate({ pathname: '/example-card', params: { from } });
}
