export { VisitFormScreen as default } from '@/components/notebook/visits/VisitFormScreen';
