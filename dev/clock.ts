export { deviceClock as practiceClock } from '@/services/clock/clock';
