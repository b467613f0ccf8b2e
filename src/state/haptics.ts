export { haptics } from '@/services/haptics/haptics';
