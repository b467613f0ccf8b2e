export { HairProfileScreen as default } from '@/components/guidance/profile/HairProfileScreen';
