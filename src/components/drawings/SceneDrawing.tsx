import { useMemo, type ReactElement } from 'react';

import type { SceneName } from '@/data/drawings/scenes';
import { SCENE_SITTER } from '@/data/drawings/sitters';
import { sceneMarks } from '@/engine/drawing/sceneMarks';

import { Drawing, type DrawingProps } from './Drawing';

interface Props extends DrawingProps {
  scene: SceneName;
}

/** A still life for an empty, locked or failed state. */
export function SceneDrawing({ scene, ...frame }: Props): ReactElement {
  const marks = useMemo(() => sceneMarks(scene), [scene]);
  return <Drawing marks={marks} figure={SCENE_SITTER} {...frame} />;
}
