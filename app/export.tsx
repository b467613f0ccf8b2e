export { ExportScreen as default } from '@/components/transfer/ExportScreen';
