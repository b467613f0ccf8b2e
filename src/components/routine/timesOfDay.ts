import type { IconName } from '@/components/ui/Icon';
import type { TimeOfDay } from '@/types/routine';

export const TIMES_OF_DAY: readonly TimeOfDay[] = ['morning', 'evening', 'any'];

export const timeOfDayLooks: Record<TimeOfDay, { name: string; icon: IconName }> = {
  morning: { name: 'Morning', icon: 'sunny-outline' },
  evening: { name: 'Evening', icon: 'moon-outline' },
  any: { name: 'Any time', icon: 'infinite-outline' },
};
