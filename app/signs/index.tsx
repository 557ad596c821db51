export { SignsScreen as default } from '@/components/signs/SignsScreen';
