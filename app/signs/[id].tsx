import { useLocalSearchParams } from 'expo-router';

import { MissingRecordScreen } from '@/components/shell/MissingRecordScreen';
import { SignScreen } from '@/components/signs/SignScreen';
import { useAppState } from '@/src/hooks/useAppStore';

export default function SignRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const sign = useAppState((state) => state.signs.find((candidate) => candidate.id === id));

  if (!sign) return <MissingRecordScreen recordName="dream sign" />;
  return <SignScreen sign={sign} />;
}
