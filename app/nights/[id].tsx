import { useLocalSearchParams } from 'expo-router';

import { ReportScreen } from '@/components/report/ReportScreen';
import { MissingRecordScreen } from '@/components/shell/MissingRecordScreen';
import { useAppState } from '@/src/hooks/useAppStore';

export default function ReportRoute() {
  const { id, fromEntryId } = useLocalSearchParams<{ id: string; fromEntryId?: string }>();
  const sessions = useAppState((state) => state.sessions);
  const session = sessions.find((candidate) => candidate.id === id);

  if (!session) return <MissingRecordScreen recordName="night" />;
  return <ReportScreen session={session} fromEntryId={fromEntryId} />;
}
