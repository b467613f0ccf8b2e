export { HairProfileScreen as default } from '@/components/guidance/HairProfileScreen';
