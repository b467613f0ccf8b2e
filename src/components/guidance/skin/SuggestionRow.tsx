import { useState, type ReactNode } from 'react';

import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { TOUCH_TARGET } from '@/constants/theme';
import type { SkinSuggestion } from '@/data/skinWords';
import { hasStepTitled } from '@/engine/routine/steps';
import { addStep } from '@/state/routine/steps';
import { useRoutine } from '@/state/routine/routine';
import { reportFailure } from '@/state/toast';

export function SuggestionRow({ title, timeOfDay, reason }: SkinSuggestion): ReactNode {
  const isAdded = useRoutine(({ steps }) => hasStepTitled(steps, title));
  const [isAdding, setAdding] = useState(false);
  const add = (): void => {
    setAdding(true);
    const adding = addStep({ title, timeOfDay, reminderTime: null });
    reportFailure(
      adding.finally(() => setAdding(false)),
      'The step could not be added.',
    );
  };
  const accessory = isAdded ? (
    <Column align="center" style={{ minWidth: TOUCH_TARGET }}>
      <Icon name="checkmark-circle" color="good" size={24} />
      <Text variant="tiny" color="good">
        Added
      </Text>
    </Column>
  ) : (
    <IconButton
      icon="add"
      color="onAccent"
      fill="accent"
      label={`Add to routine: ${title}`}
      disabled={isAdding}
      onPress={add}
    />
  );
  return <ListRow title={title} detail={reason} accessory={accessory} />;
}
