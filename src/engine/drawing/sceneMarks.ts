import { BACKDROP, RIM } from '@/data/drawings/canvas';
import type { Prop } from '@/data/drawings/objects';
import { SCENES, type SceneName } from '@/data/drawings/scenes';

import { placed, toMarks, type Mark } from './marks';

export function sceneMarks(scene: SceneName): Mark[] {
  const props = SCENES[scene].flatMap(({ layers, transform }: Prop) =>
    placed(toMarks(layers), transform),
  );
  return [...toMarks([BACKDROP]), ...props, ...toMarks([RIM])];
}
