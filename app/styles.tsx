export { BrowseScreen as default } from '@/components/guidance/browse/BrowseScreen';
