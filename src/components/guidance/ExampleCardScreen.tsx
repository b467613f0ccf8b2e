import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { openPaywall } from '@/components/billing/paywallLink';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { goBack } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { makeCard } from '@/engine/guidance/card/make';
import { nameCard } from '@/engine/guidance/card/sentence';
import { useAccess } from '@/state/access';
import { UNANSWERED } from '@/types/hairProfile';

import { CardName } from './styles/CardName';
import { CardView } from './styles/CardView';
import { CardPortraits } from './styles/StylePortrait';

/** The same card for everyone, so it gives away nothing of his own guidance. */
export function ExampleCardScreen(): ReactNode {
  const { from } = useLocalSearchParams();
  const isPro = useAccess('guidance');
  const card = makeCard(
    ['textured-crop', 'short-boxed'],
    { ...UNANSWERED, density: 'thick', hairline: 'receding' },
    'oval',
  );
  const footer =
    isPro || from === 'paywall' ? (
      <Button label={isPro ? 'Done' : 'Back to the plans'} onPress={goBack} />
    ) : (
      <Button label="Get your own card" onPress={() => openPaywall('haircut')} />
    );
  return (
    <Screen header={<TopBar title="Example card" leave="Close" />} footer={footer}>
      <Column gap="lg">
        <CardPortraits card={card} familyId="oval" />
        <Column gap="sm">
          <Row>
            <Badge label="Example" icon="eye-outline" />
          </Row>
          <CardName role="heading" variant="title" name={nameCard(card)} />
          <Text color="secondary">
            Written for thick, receding hair. Yours is written for your own face and hair.
          </Text>
        </Column>
        <CardView card={card} />
      </Column>
    </Screen>
  );
}
