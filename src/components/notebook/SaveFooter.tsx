import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { openPaywall } from '@/components/billing/paywallLink';
import { DiscardGuard } from '@/components/routine/DiscardGuard';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { goBack } from '@/components/ui/navigation';
import { Notice } from '@/components/ui/Notice';
import { describeFailure } from '@/engine/failure';
import { useAccess } from '@/state/access';

interface SaveFooterProps {
  label: string;
  draft: object;
  original: object;
  onSave: () => Promise<void>;
  /** Drops the changes, once they are saved or he has given them up. */
  onFinish: () => void;
}

/** Saves a form and leaves it. Whatever goes wrong, what he typed stays. */
export function SaveFooter({
  label,
  draft,
  original,
  onSave,
  onFinish,
}: SaveFooterProps): ReactNode {
  const canEdit = useAccess('editNotebook');
  const [phase, setPhase] = useState<'editing' | 'saving' | 'saved'>('editing');
  const [failure, setFailure] = useState<{ typed: string; message: string } | null>(null);
  const typed = JSON.stringify(draft);
  const hasChanges = phase !== 'saved' && typed !== JSON.stringify(original);

  const onGone = useEffectEvent(() => hasChanges || onFinish());
  useEffect(() => () => void onGone(), []);
  // After a render, by when the guard has stood down.
  useEffect(() => {
    if (phase === 'saved') goBack();
  }, [phase]);

  const save = (): void => {
    setPhase('saving');
    setFailure(null);
    onSave().then(
      () => setPhase('saved'),
      (error: unknown) => {
        setPhase('editing');
        setFailure({ typed, message: `Not saved yet. ${describeFailure(error)}` });
      },
    );
  };
  return (
    <Column gap="sm">
      {failure?.typed === typed && <Notice tone="bad" message={failure.message} />}
      <Button
        label={label}
        icon={canEdit ? undefined : 'lock-closed-outline'}
        busy={phase !== 'editing'}
        onPress={canEdit ? save : () => openPaywall('notebook')}
      />
      <DiscardGuard hasChanges={hasChanges} onDiscard={onFinish} />
    </Column>
  );
}
