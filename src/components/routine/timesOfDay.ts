import type { IconName } from '@/components/ui/Icon';
import type { ClockTime, TimeOfDay } from '@/types/routine';

export const TIMES_OF_DAY: readonly TimeOfDay[] = ['morning', 'evening', 'any'];

interface TimeOfDayLook {
  name: string;
  icon: IconName;
  usualTimes: readonly [ClockTime, ClockTime, ClockTime];
}

export const timeOfDayLooks: Record<TimeOfDay, TimeOfDayLook> = {
  morning: { name: 'Morning', icon: 'sunny-outline', usualTimes: ['07:00', '07:30', '08:00'] },
  evening: { name: 'Evening', icon: 'moon-outline', usualTimes: ['20:00', '21:00', '22:00'] },
  any: { name: 'Any time', icon: 'infinite-outline', usualTimes: ['12:00', '15:00', '18:00'] },
};
