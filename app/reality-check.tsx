export { RealityCheckScreen as default } from '@/components/training/RealityCheckScreen';
