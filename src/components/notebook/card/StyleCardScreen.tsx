import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ProRoute } from '@/components/guidance/ProRoute';
import { NotFound } from '@/components/shell/NotFound';
import { makeCard } from '@/engine/guidance/card/make';
import { isBeard, isHaircut } from '@/engine/guidance/catalog';
import { useHairProfile } from '@/state/guidance/hairProfile';
import { FAMILY_IDS } from '@/types/family';

import { CardPage } from './CardPage';
import { MakeCardButton } from './MakeCardButton';

/** The catalog's card for a style, which he can show as it is or make his own. */
export function StyleCardScreen(): ReactNode {
  const { styles, family } = useLocalSearchParams();
  const profile = useHairProfile();
  const asked = String(styles).split(',');
  const styleIds = [asked.find(isHaircut), asked.find(isBeard)].filter((id) => id !== undefined);
  const familyId = FAMILY_IDS.find((id) => id === family) ?? null;
  if (styleIds.length === 0)
    return <NotFound title="This card has no style" message="Choose one from your result." />;
  return (
    <ProRoute kind="haircut">
      <CardPage
        title="Barber card"
        order={makeCard(styleIds, profile, familyId)}
        familyId={familyId}
        notes={[]}
        photos={[]}
        footer={<MakeCardButton styleIds={styleIds} familyId={familyId} />}
      />
    </ProRoute>
  );
}
