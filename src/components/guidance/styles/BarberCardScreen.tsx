import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFound } from '@/components/shell/NotFound';
import { IconButton } from '@/components/ui/Button';
import { FixedSchemeRoute } from '@/components/ui/FixedSchemeRoute';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { makeCard } from '@/engine/guidance/card/make';
import { nameCard } from '@/engine/guidance/card/sentence';
import { isBeard, isHaircut } from '@/engine/guidance/catalog';
import { useHairProfile } from '@/state/guidance/hairProfile';
import { shareBarberCard } from '@/state/guidance/look';
import { reportFailure } from '@/state/toast';
import { FAMILY_IDS } from '@/types/family';

import { ProRoute } from '../ProRoute';
import { useScreenAwake } from '../useScreenAwake';
import { CardView } from './CardView';
import { KeepButton } from './KeepButton';
import { CardPortraits, type Sitting } from './StylePortrait';

function BarberCard({ styleIds, familyId }: Sitting): ReactNode {
  useScreenAwake();
  const card = makeCard(styleIds, useHairProfile(), familyId);
  const share = (
    <IconButton
      icon="share-outline"
      label="Share as text"
      onPress={() => reportFailure(shareBarberCard(card), 'The card could not be shared.')}
    />
  );
  return (
    <FixedSchemeRoute scheme="light">
      <Screen header={<TopBar title="Barber card" leave="Close" action={share} />}>
        <Column gap="lg">
          <CardPortraits card={card} familyId={familyId} />
          <Text role="heading" variant="display">
            {nameCard(card)}
          </Text>
          <CardView card={card} />
          {styleIds.length === 1 && styleIds.map((id) => <KeepButton key={id} id={id} />)}
        </Column>
      </Screen>
    </FixedSchemeRoute>
  );
}

export function BarberCardScreen(): ReactNode {
  const { styles, family } = useLocalSearchParams();
  const asked = String(styles).split(',');
  const styleIds = [asked.find(isHaircut), asked.find(isBeard)].filter((id) => id !== undefined);
  if (styleIds.length === 0)
    return <NotFound title="This card has no style" message="Choose one from your result." />;
  return (
    <ProRoute kind="haircut">
      <BarberCard styleIds={styleIds} familyId={FAMILY_IDS.find((id) => id === family) ?? 'oval'} />
    </ProRoute>
  );
}
