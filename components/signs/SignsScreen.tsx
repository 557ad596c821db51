import { HistoryFallback } from '@/components/shell/HistoryFallback';
import { AppText } from '@/components/ui/AppText';
import { BackHeader } from '@/components/ui/Headers';
import { RowGroup } from '@/components/ui/Rows';
import { ListScreen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useIsHistoryReady } from '@/src/hooks/useAppStore';
import { useRankedSigns } from '@/src/hooks/useRankedSigns';

import { SignRow } from './SignRow';

export function SignsScreen() {
  const rankedSigns = useRankedSigns();
  const isHistoryReady = useIsHistoryReady();

  return (
    <ListScreen
      header={<BackHeader title="Dream signs" />}
      data={isHistoryReady ? rankedSigns : []}
      renderItem={({ item }) => (
        <RowGroup>
          <SignRow sign={item} />
        </RowGroup>
      )}
      ListHeaderComponent={
        rankedSigns.length > 0 ? (
          <AppText variant="note" color="inkSecondary">
            Open a sign to see its dreams, or to rename, merge or delete it.
          </AppText>
        ) : null
      }
      ListEmptyComponent={
        isHistoryReady ? (
          <StateMessage
            icon="pricetags-outline"
            title="No dream signs yet"
            message="A sign is anything that keeps turning up in your dreams. Add them as you write, and they’re counted here."
          />
        ) : (
          <HistoryFallback />
        )
      }
    />
  );
}
