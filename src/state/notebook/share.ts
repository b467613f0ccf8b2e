import type { View } from 'react-native';

import { writeOwnCard, type CardNote } from '@/engine/notebook/ownCard';
import { sharePicture } from '@/services/sharePicture/sharePicture';
import { shareText } from '@/services/shareText/shareText';
import type { BarberCard } from '@/types/barberCard';

import { requireAccess } from '../access';
import { readUnits } from '../guidance/units';

// Each gives what to tell him, where the system does not show that it happened.

export async function shareCardText(order: BarberCard, notes: CardNote[]): Promise<string | null> {
  requireAccess('readNotebook');
  const outcome = await shareText(writeOwnCard(order, notes, readUnits()));
  return outcome === 'copied' ? 'Copied. Paste it into a message.' : null;
}

export async function shareCardPicture(picture: View): Promise<string | null> {
  requireAccess('readNotebook');
  const outcome = await sharePicture(picture, 'barber-card.png');
  return outcome === 'downloaded' ? 'The picture is in your downloads.' : null;
}
