export { GuidedRunScreen as default } from '@/components/routine/GuidedRunScreen';
