export { IntentionScreen as default } from '@/components/intention/IntentionScreen';
