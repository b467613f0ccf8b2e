export { ExampleCardScreen as default } from '@/components/guidance/ExampleCardScreen';
