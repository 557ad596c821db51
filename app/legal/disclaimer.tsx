import { LegalScreen } from '@/components/legal/LegalScreen';
import { DISCLAIMER_PAGE } from '@/components/legal/legalTexts';

export default function DisclaimerRoute() {
  return <LegalScreen page={DISCLAIMER_PAGE} />;
}
