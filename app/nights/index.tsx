export { NightsScreen as default } from '@/components/nights/NightsScreen';
