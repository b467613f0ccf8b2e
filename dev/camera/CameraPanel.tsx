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
const WEARS = [
  ['Nothing', null],
  ['Full beard', 'fullBeard'],
  ['Sunglasses', 'sunglasses'],
] as const;
const TROUBLES = [
  ['None', null],
  ['Access denied', 'denied'],
  ['Camera busy', 'busy'],
  ['The model does not load', 'modelFails'],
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

interface ChoicesProps<Value> {
  label: string;
  options: readonly (readonly [label: string, value: Value])[];
  value: Value;
  onChange: (value: Value) => void;
}

function Choices<Value>({ label, options, value, onChange }: ChoicesProps<Value>): ReactNode {
  return (
    <Row wrap gap="sm" role="radiogroup" aria-label={label}>
      {options.map(([name, option]) => (
        <Chip
          key={name}
          label={name}
          selected={value === option}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
}

export function CameraPanel(): ReactNode {
  const { shape, light, wears, trouble } = useSitter();
  const set = useSitter.setState;
  return (
    <>
      <Section minor title="Light">
        <Choices
          label="Light preset"
          options={LIGHTS}
          value={light}
          onChange={(level) => set({ light: level })}
        />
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
      <Section minor title="On his face">
        <Choices
          label="On his face"
          options={WEARS}
          value={wears}
          onChange={(worn) => set({ wears: worn })}
        />
      </Section>
      <Section minor title="Trouble">
        <Choices
          label="Trouble"
          options={TROUBLES}
          value={trouble}
          onChange={(kind) => set({ trouble: kind })}
        />
      </Section>
    </>
  );
}
