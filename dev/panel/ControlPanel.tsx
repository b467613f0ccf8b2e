import type { ReactNode } from 'react';
import { create } from 'zustand';

import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';

import { CameraPanel } from '../camera/CameraPanel';
import { CloudPanel } from '../cloud/CloudPanel';
import { RemindersPanel } from '../reminders/RemindersPanel';
import { StorePanel } from '../store/StorePanel';
import { WidgetPanel } from '../widget/WidgetPanel';

const panels = {
  Store: StorePanel,
  Camera: CameraPanel,
  Reminders: RemindersPanel,
  Widget: WidgetPanel,
  Cloud: CloudPanel,
};
type PanelName = keyof typeof panels;

// Kept outside the sheet, so that it reopens where it was left.
const useOpenPanel = create<{ open: PanelName }>(() => ({ open: 'Store' }));

export function ControlPanel({ onClose }: { onClose: () => void }): ReactNode {
  const { open } = useOpenPanel();
  const Panel = panels[open];
  return (
    <Sheet title="Practice controls" onClose={onClose}>
      <Row wrap gap="sm" role="radiogroup" aria-label="Panel">
        {(Object.keys(panels) as PanelName[]).map((name) => (
          <Chip
            key={name}
            label={name}
            selected={name === open}
            onPress={() => useOpenPanel.setState({ open: name })}
          />
        ))}
      </Row>
      <Panel />
    </Sheet>
  );
}
