export { TrainingScreen as default } from '@/components/training/TrainingScreen';
