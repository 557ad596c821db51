export { TrendsScreen as default } from '@/components/trends/TrendsScreen';
