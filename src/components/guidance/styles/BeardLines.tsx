import type { ReactNode } from 'react';

import { BeardLinesDrawing } from '@/components/drawings/BeardLinesDrawing';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { beardLines } from '@/data/styles/beardAdvice';

export function BeardLines(): ReactNode {
  return (
    <Section title="Where the lines go">
      <Card>
        <Row gap="md">
          {(['front', 'side'] as const).map((view) => (
            <Column key={view} fill>
              <BeardLinesDrawing view={view} label={`Cheek line and neckline, from the ${view}`} />
            </Column>
          ))}
        </Row>
        <IconLine icon="arrow-up-circle-outline" title="Cheek line" text={beardLines.cheek} />
        <IconLine
          icon="arrow-down-circle-outline"
          title="Neckline, under the jaw"
          text={beardLines.neck}
        />
      </Card>
    </Section>
  );
}
