export { StepEditorScreen as default } from '@/components/routine/StepEditorScreen';
