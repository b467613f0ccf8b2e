export { ColorPanelScreen as default } from '@/components/guidance/colors/ColorPanelScreen';
