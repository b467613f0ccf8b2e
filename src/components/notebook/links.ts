import { router } from 'expo-router';

import { openPaywall } from '@/components/billing/paywallLink';
import { hasAccess } from '@/state/access';

function openWithPro(path: string): void {
  if (hasAccess('editNotebook')) router.navigate(path);
  else openPaywall('notebook', path);
}

export const openOwnCard = (): void => router.navigate('/card');
export const openCardEditor = (): void => openWithPro('/card/edit');
export const openVisit = (id: string): void => router.navigate(`/haircuts/${id}`);
export const openNewVisit = (): void => openWithPro('/log-haircut');
export const openVisitEditor = (id: string): void => openWithPro(`/log-haircut?visitId=${id}`);
