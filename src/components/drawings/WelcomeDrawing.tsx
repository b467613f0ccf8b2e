import { useMemo, type ReactElement } from 'react';

import { WELCOME_SITTERS } from '@/data/drawings/sitters';
import type { WelcomePanel } from '@/data/drawings/welcome';
import { welcomeMarks } from '@/engine/drawing/welcomeMarks';

import { Drawing, type DrawingProps } from './Drawing';

interface Props extends DrawingProps {
  panel: WelcomePanel;
}

/** The picture on an onboarding panel. */
export function WelcomeDrawing({ panel, ...frame }: Props): ReactElement {
  const marks = useMemo(() => welcomeMarks(panel), [panel]);
  return <Drawing marks={marks} figure={WELCOME_SITTERS[panel]} {...frame} />;
}
