export { SheetRoute as default } from '@/components/shell/SheetRoute';
