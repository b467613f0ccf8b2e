export { StyleScreen as default } from '@/components/guidance/styles/StyleScreen';
