import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ListGroup, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';

import { DeleteAllSheet } from './DeleteAllSheet';

export function DataSection(): ReactNode {
  const [isDeleting, setDeleting] = useState(false);
  return (
    <Section minor title="Your data">
      <ListGroup>
        <ListRow
          icon="share-outline"
          title="Export"
          detail="A ZIP to keep, or to take to a new phone"
          onPress={() => router.navigate('/export')}
        />
        <ListRow
          icon="download-outline"
          title="Import"
          detail="Add what an export holds"
          onPress={() => router.navigate('/import')}
        />
        <ListRow
          icon="trash-outline"
          tone="bad"
          title="Delete all data"
          detail="Leaves the app as it was installed"
          onPress={() => setDeleting(true)}
        />
      </ListGroup>
      {isDeleting && <DeleteAllSheet onClose={() => setDeleting(false)} />}
    </Section>
  );
}
