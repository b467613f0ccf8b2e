export { VisitScreen as default } from '@/components/notebook/visits/VisitScreen';
