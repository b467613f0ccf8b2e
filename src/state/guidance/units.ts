export { readUnits } from '@/services/units/units';
