import { laterScreen } from '@/components/shell/later/laterScreen';

export default laterScreen('TimelineScreen');
