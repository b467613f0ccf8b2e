export { RoutineScreen as default } from '@/components/routine/RoutineScreen';
