export { TimelineScreen as default } from '@/components/notebook/visits/TimelineScreen';
