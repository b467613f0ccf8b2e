import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { families } from '@/data/families';

import { findShape, LIGHT_PRESETS, useSitter } from './sitter';

const LIGHTS = [
  ['Good', LIGHT_PRESETS.good],
  ['Medium', LIGHT_PRESETS.medium],
  ['Dim', LIGHT_PRESETS.dim],
] as const;
const PROPORTIONS = [
  ['Length', 'length'],
  ['Jaw', 'jaw'],
  ['Forehead', 'forehead'],
  ['Chin', 'chin'],
] as const;
const TROUBLES = [
  ['None', null],
  ['Access denied', 'denied'],
  ['Camera busy', 'busy'],
  ['He does not turn', 'staysFacingFront'],
  ['No face in the last photo', 'leavesThePhoto'],
] as const;

interface StepperProps {
  title: string;
  value: number;
  range: { min: number; max: number; step: number };
  onChange: (value: number) => void;
}

function Stepper({ title, value, range: { min, max, step }, onChange }: StepperProps): ReactNode {
  const controls = (
    <Row gap="md">
      <IconButton
        icon="remove"
        fill="inset"
        label={`${title}: less`}
        disabled={value <= min}
        onPress={() => onChange(value - step)}
      />
      <Text variant="strong">{value}</Text>
      <IconButton
        icon="add"
        fill="inset"
        label={`${title}: more`}
        disabled={value >= max}
        onPress={() => onChange(value + step)}
      />
    </Row>
  );
  return <ListRow title={title} accessory={controls} />;
}

export function CameraPanel(): ReactNode {
  const { shape, light, trouble } = useSitter();
  const set = useSitter.setState;
  return (
    <>
      <Section minor title="Light">
        <Row wrap gap="sm" role="radiogroup" aria-label="Light preset">
          {LIGHTS.map(([label, level]) => (
            <Chip
              key={label}
              label={label}
              selected={light === level}
              onPress={() => set({ light: level })}
            />
          ))}
        </Row>
        <ListGroup>
          <Stepper
            title="Level"
            value={Math.round(light * 100)}
            range={{ min: 20, max: 180, step: 5 }}
            onChange={(level) => set({ light: level / 100 })}
          />
        </ListGroup>
      </Section>
      <Section minor title="Head">
        <Row wrap gap="sm">
          {Object.values(families).map(({ id, name }) => (
            <Chip key={id} label={name} onPress={() => set({ shape: findShape(id) })} />
          ))}
        </Row>
        <ListGroup>
          {PROPORTIONS.map(([title, name]) => (
            <Stepper
              key={name}
              title={title}
              value={shape[name]}
              range={{ min: -3, max: 3, step: 0.5 }}
              onChange={(value) => set({ shape: { ...shape, [name]: value } })}
            />
          ))}
        </ListGroup>
      </Section>
      <Section minor title="Trouble">
        <Row wrap gap="sm" role="radiogroup" aria-label="Trouble">
          {TROUBLES.map(([label, kind]) => (
            <Chip
              key={label}
              label={label}
              selected={trouble === kind}
              onPress={() => set({ trouble: kind })}
            />
          ))}
        </Row>
      </Section>
    </>
  );
}
