import type { ReactNode } from 'react';

import { CardName } from '@/components/guidance/styles/CardName';
import { CardView } from '@/components/guidance/styles/CardView';
import { CardPortraits } from '@/components/guidance/styles/StylePortrait';
import { useScreenAwake } from '@/components/guidance/useScreenAwake';
import { FixedSchemeRoute } from '@/components/ui/FixedSchemeRoute';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { nameCard } from '@/engine/guidance/card/sentence';

import { CardNotes } from './CardNotes';
import type { CardContent } from './CardPicture';
import { ShareButton } from './ShareButton';

interface CardPageProps extends CardContent {
  title: string;
  footer: ReactNode;
  /** Between his notes and the barber's rows. */
  children?: ReactNode;
  after?: ReactNode;
}

/** A card to hand to a barber: always on light paper, and the screen stays on. */
export function CardPage({ title, footer, children, after, ...content }: CardPageProps): ReactNode {
  useScreenAwake();
  const { order, familyId, notes } = content;
  const header = <TopBar title={title} leave="Close" action={<ShareButton {...content} />} />;
  return (
    <FixedSchemeRoute scheme="light">
      <Screen header={header} footer={footer}>
        <Column gap="lg">
          <CardPortraits card={order} familyId={familyId} />
          <CardName role="heading" variant="display" name={nameCard(order)} />
          <CardView card={order}>
            <CardNotes notes={notes} />
            {children}
          </CardView>
          {after}
        </Column>
      </Screen>
    </FixedSchemeRoute>
  );
}
