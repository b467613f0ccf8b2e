export { StyleCardScreen as default } from '@/components/notebook/card/StyleCardScreen';
