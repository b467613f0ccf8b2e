import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFound } from '@/components/shell/NotFound';
import { Loading } from '@/components/ui/Loading';
import { palettes } from '@/data/palettes';
import { useGuidance } from '@/state/guidance/guidance';

import { ProRoute } from '../ProRoute';
import { ColorPanel } from './ColorPanel';

function PanelOfScan(): ReactNode {
  const { scanId, name } = useLocalSearchParams();
  const guidance = useGuidance(String(scanId));
  if (guidance === undefined) return <Loading />;
  if (!guidance?.color.gatePassed)
    return <NotFound title="No colors to show" message="Open them from one of your results." />;
  const { undertone, depth } = guidance.color;
  return <ColorPanel palette={palettes[undertone][depth]} firstName={String(name)} />;
}

export function ColorPanelScreen(): ReactNode {
  return (
    <ProRoute kind="color">
      <PanelOfScan />
    </ProRoute>
  );
}
