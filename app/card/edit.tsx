export { CardEditorScreen as default } from '@/components/notebook/card/CardEditorScreen';
