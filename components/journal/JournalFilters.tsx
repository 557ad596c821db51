import { FlatList, StyleSheet } from 'react-native';

import { ChoicePill } from '@/components/ui/ChoicePill';
import { Column } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { toggleItem } from '@/src/domain/collections';
import type { JournalFilter } from '@/src/domain/journalSearch';
import { useRankedSigns } from '@/src/hooks/useRankedSigns';
import { PAGE_PADDING } from '@/src/theme/metrics';

interface JournalFiltersProps {
  filter: JournalFilter;
  onChange(filter: JournalFilter): void;
}

export function JournalFilters({ filter, onChange }: JournalFiltersProps) {
  const rankedSigns = useRankedSigns();
  return (
    <Column gap={6}>
      <TextField
        label="Search dreams"
        placeholder="Search dreams"
        text={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="always"
        returnKeyType="search"
        style={styles.search}
      />
      <FlatList
        horizontal
        data={rankedSigns}
        initialNumToRender={5}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"

        contentContainerStyle={styles.pillsContent}
        ListHeaderComponent={
          <ChoicePill
            role="checkbox"
            label="Lucid"
            icon="flame"
            isSelected={filter.isLucidOnly}
            onPress={() => onChange({ ...filter, isLucidOnly: !filter.isLucidOnly })}
          />
        }
        renderItem={({ item: sign }) => (
          <ChoicePill
            role="checkbox"
            label={sign.name}
            isSelected={filter.signIds.includes(sign.id)}
            onPress={() => onChange({ ...filter, signIds: toggleItem(filter.signIds, sign.id) })}
          />
        )}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: PAGE_PADDING },
  pillsContent: { gap: 6, paddingHorizontal: PAGE_PADDING },
});
