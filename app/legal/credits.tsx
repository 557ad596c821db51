import { LegalScreen } from '@/components/legal/LegalScreen';
import { CREDITS_PAGE } from '@/components/legal/legalTexts';

export default function CreditsRoute() {
  return <LegalScreen page={CREDITS_PAGE} />;
}
