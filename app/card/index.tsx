export { OwnCardScreen as default } from '@/components/notebook/card/OwnCardScreen';
