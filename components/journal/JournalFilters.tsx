import { FlatList, StyleSheet } from 'react-native';

import { ChoicePill } from '@/components/ui/ChoicePill';
import { Column } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { toggleItem } from '@/src/domain/collections';
import type { JournalFilter } from '@/src/domain/journalSearch';
import { useRankedSigns } from '@/src/hooks/useRankedSigns';
import { PAGE_PADDING } from '@/src/theme/metrics';

interface JournalFiltersProps extends JournalFilter {
  onChange(changes: Partial<JournalFilter>): void;
}

export function JournalFilters({ query, isLucidOnly, signIds, onChange }: JournalFiltersProps) {
  return (
    <Column gap={6}>
      <TextField
        label="Search dreams"
        placeholder="Search dreams"
        getText={() => query}
        onChangeText={(text) => onChange({ query: text })}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="always"
        returnKeyType="search"
        style={styles.search}
      />
      <FilterPills isLucidOnly={isLucidOnly} signIds={signIds} onChange={onChange} />
    </Column>
  );
}

function FilterPills({ isLucidOnly, signIds, onChange }: Omit<JournalFiltersProps, 'query'>) {
  const rankedSigns = useRankedSigns();
  return (
    <FlatList
      horizontal
      data={rankedSigns}
      initialNumToRender={4}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.pills}
      ListHeaderComponent={
        <ChoicePill
          role="checkbox"
          label="Lucid"
          icon="flame"
          isSelected={isLucidOnly}
          onPress={() => onChange({ isLucidOnly: !isLucidOnly })}
        />
      }
      renderItem={({ item: sign }) => (
        <ChoicePill
          role="checkbox"
          label={sign.name}
          isSelected={signIds.includes(sign.id)}
          onPress={() => onChange({ signIds: toggleItem(signIds, sign.id) })}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: PAGE_PADDING },
  pills: { gap: 6, paddingHorizontal: PAGE_PADDING },
});
