import { LegalScreen } from '@/components/legal/LegalScreen';
import { PRIVACY_PAGE } from '@/components/legal/legalTexts';

export default function PrivacyRoute() {
  return <LegalScreen page={PRIVACY_PAGE} />;
}
