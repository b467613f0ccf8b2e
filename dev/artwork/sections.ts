import { SCENES, type SceneName } from '@/data/drawings/scenes';
import {
  FAMILY_SITTERS,
  GUIDE_SITTER,
  man,
  SCENE_SITTER,
  WELCOME_SITTERS,
  type Sitter,
} from '@/data/drawings/sitters';
import { STYLE_SITTERS } from '@/data/drawings/styleSitters';
import { families } from '@/data/families';
import { beards } from '@/data/styles/beards';
import { haircuts } from '@/data/styles/haircuts';
import { familyMarks } from '@/engine/drawing/familyMarks';
import type { Mark } from '@/engine/drawing/marks';
import { sceneMarks } from '@/engine/drawing/sceneMarks';
import {
  answerMarks,
  beardLinesMarks,
  styleMarks,
  type StyleSitting,
} from '@/engine/drawing/styleMarks';
import { turnMarks } from '@/engine/drawing/turnMarks';
import { welcomeMarks } from '@/engine/drawing/welcomeMarks';
import { NECKLINES } from '@/types/barberCard';
import { FAMILY_IDS } from '@/types/family';
import { HAIR_COLORS, SKIN_TONES } from '@/types/figure';
import { TEXTURES } from '@/types/hairProfile';
import { BEARD_IDS, HAIRCUT_IDS } from '@/types/styleIds';

interface Picture {
  marks: Mark[];
  sitter: Sitter;
}

interface Section {
  title: string;
  columns: number;
  entries: [caption: string, pictures: Picture[]][];
}

const FACE_VIEWS = ['front', 'side'] as const;
const VIEWS = [...FACE_VIEWS, 'back'] as const;
const FADES = ['taper', 'low', 'mid', 'high', 'drop', 'burst'] as const;

const styled = (sitting: Omit<StyleSitting, 'familyId'>, sitter: Sitter): Picture => ({
  marks: styleMarks({ familyId: 'oval', ...sitting }, sitter),
  sitter,
});
const guide = (marks: Mark[]): Picture => ({ marks, sitter: GUIDE_SITTER });

export const SECTIONS: Section[] = [
  {
    title: 'Styling families',
    columns: 7,
    entries: FAMILY_IDS.map((id) => {
      const sitter = FAMILY_SITTERS[id];
      return [families[id].name, [{ marks: familyMarks(id, false, sitter), sitter }]];
    }),
  },
  {
    title: 'Haircuts',
    columns: 5,
    entries: HAIRCUT_IDS.map((haircutId) => [
      haircuts[haircutId].name,
      VIEWS.map((view) => styled({ view, haircutId }, STYLE_SITTERS[haircutId])),
    ]),
  },
  {
    title: 'Beards',
    columns: 6,
    entries: BEARD_IDS.map((beardId) => [
      beards[beardId].name,
      FACE_VIEWS.map((view) => styled({ view, beardId }, STYLE_SITTERS[beardId])),
    ]),
  },
  {
    title: 'What the user can change',
    columns: 2,
    entries: [
      ['Skin tones', SKIN_TONES.map((tone) => styled({ view: 'front' }, man(tone, 'black')))],
      ['Hair colors', HAIR_COLORS.map((color) => styled({ view: 'front' }, man('fair', color)))],
      [
        'Textures',
        TEXTURES.map((texture) =>
          styled({ view: 'side', haircutId: 'low-taper' }, { ...GUIDE_SITTER, texture }),
        ),
      ],
      ['Necklines', NECKLINES.map((neckline) => styled({ view: 'back', neckline }, GUIDE_SITTER))],
      ['Fades', FADES.map((fade) => styled({ view: 'side', fade, toSkin: true }, GUIDE_SITTER))],
      [
        'Answers',
        [
          answerMarks('hairline', 'receding'),
          answerMarks('crown', 'thinning'),
          answerMarks('beardGrowth', 'light'),
          answerMarks('beardGrowth', 'patchy'),
          answerMarks('neck', 'bumps'),
        ].map(guide),
      ],
    ],
  },
  {
    title: 'Guides',
    columns: 3,
    entries: [
      [
        'Onboarding',
        (['measure', 'private', 'honest'] as const).map((panel) => ({
          marks: welcomeMarks(panel),
          sitter: WELCOME_SITTERS[panel],
        })),
      ],
      ['Cheek line and neckline', FACE_VIEWS.map((view) => guide(beardLinesMarks(view)))],
      [
        'The three views',
        (['left', 'front', 'right'] as const).map((view) => guide(turnMarks(view))),
      ],
    ],
  },
  {
    title: 'Scenes',
    columns: Object.keys(SCENES).length,
    entries: (Object.keys(SCENES) as SceneName[]).map((name) => [
      name,
      [{ marks: sceneMarks(name), sitter: SCENE_SITTER }],
    ]),
  },
];
