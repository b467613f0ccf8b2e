import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { findContacts, type Contact } from '@/engine/coach/contacts';
import { showToast } from '@/state/toast';

const icons: Record<Contact['by'], IconName> = {
  call: 'call-outline',
  text: 'chatbubble-outline',
  web: 'globe-outline',
};

const reach = ({ url, label }: Contact): Promise<void> =>
  Linking.openURL(url).catch(() =>
    showToast(`This device can’t do that. From any phone: ${label}.`),
  );

/** Each number that a paragraph gives, one tap away. */
export function Contacts({ words, isFirst }: { words: string; isFirst: boolean }): ReactNode {
  const contacts = findContacts(words);
  if (contacts.length === 0) return null;
  return (
    <Row wrap gap="sm">
      {contacts.map((contact, index) => (
        <Button
          key={contact.url}
          compact
          variant={isFirst && index === 0 ? 'primary' : 'secondary'}
          icon={icons[contact.by]}
          label={contact.label}
          onPress={() => reach(contact)}
          style={styles.contact}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ contact: { flexGrow: 1 } });
