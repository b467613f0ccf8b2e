export { BarberCardScreen as default } from '@/components/guidance/styles/BarberCardScreen';
