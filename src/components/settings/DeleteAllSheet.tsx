import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { confirmsDeletion, DELETE_WORD } from '@/engine/deleteConfirmation';
import { eraseEverything } from '@/state/erase';

export function DeleteAllSheet({ onClose }: { onClose: () => void }): ReactNode {
  const [typed, setTyped] = useState('');
  const [stage, setStage] = useState<'typing' | 'mistyped' | 'deleting'>('typing');

  const submit = (): void => {
    if (stage === 'deleting') return;
    if (!confirmsDeletion(typed)) return setStage('mistyped');
    setStage('deleting');
    void eraseEverything();
  };
  return (
    <Sheet
      title="Delete all data?"
      onClose={onClose}
      footer={
        <Button
          label="Delete everything"
          variant="danger"
          busy={stage === 'deleting'}
          onPress={submit}
        />
      }
    >
      <Text color="secondary">
        Your scans, photos, card, haircuts, routine, Coach conversation and settings are removed
        from this device for good.
      </Text>
      <Text color="secondary">
        <Text variant="strong">This does not cancel a subscription.</Text> A purchase can be
        restored afterward.
      </Text>
      <TextField
        label={`Type ${DELETE_WORD} to confirm`}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        error={
          stage === 'mistyped' && !confirmsDeletion(typed)
            ? `Type the word ${DELETE_WORD}. Nothing has been deleted.`
            : null
        }
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
    </Sheet>
  );
}
