import { router } from 'expo-router';

import { LinkRow } from '@/components/ui/Rows';
import { formatCount } from '@/src/domain/quantities';
import type { CountedSign } from '@/src/domain/signCounts';

export function SignRow({ sign }: { sign: CountedSign }) {
  return (
    <LinkRow
      label={sign.name}
      value={formatCount(sign.entryCount, 'dream')}
      onPress={() => router.push(`/signs/${sign.id}`)}
    />
  );
}
