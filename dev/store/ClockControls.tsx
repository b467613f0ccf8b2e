import { millisecondsInDay } from 'date-fns/constants';
import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { formatDate } from '@/engine/dates';

import { practiceClock, skipTime, storeTime, turnDeviceClock, useClockOffsets } from '../clock';
import { ChipGroup } from './controls';

const SKIPS = { '+1 day': 1, '+3 days': 3, '+31 days': 31, '+366 days': 366 };
const TURNS = { '60 days back': -60, '60 days ahead': 60 };

export function ClockControls(): ReactNode {
  const { deviceError } = useClockOffsets();
  return (
    <Section title="Time">
      <ChipGroup title={`It is ${formatDate(storeTime())}`}>
        {Object.entries(SKIPS).map(([label, days]) => (
          <Chip key={label} label={label} onPress={() => skipTime(days * millisecondsInDay)} />
        ))}
      </ChipGroup>
      <ChipGroup title={`The device says ${formatDate(practiceClock.now())}`}>
        {Object.entries(TURNS).map(([label, days]) => (
          <Chip
            key={label}
            label={label}
            onPress={() => turnDeviceClock(days * millisecondsInDay)}
          />
        ))}
        {deviceError !== 0 && (
          <Chip label="Set it right" onPress={() => turnDeviceClock(-deviceError)} />
        )}
      </ChipGroup>
    </Section>
  );
}
