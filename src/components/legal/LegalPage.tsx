import type { ReactNode } from 'react';

import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import type { LegalDocument } from '@/data/legal/types';

export function LegalPage({ document }: { document: LegalDocument }): ReactNode {
  return (
    <Screen header={<TopBar />}>
      <Column gap="md">
        <ScreenTitle eyebrow="Chairnote" title={document.title} />
        <Text variant="heading" color="accent">
          {document.summary}
        </Text>
      </Column>
      {document.sections.map(({ heading, paragraphs }) => (
        <Section key={heading} title={heading}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} color="secondary" selectable>
              {paragraph}
            </Text>
          ))}
        </Section>
      ))}
    </Screen>
  );
}
