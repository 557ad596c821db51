import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BackHeader } from '@/components/ui/Headers';
import { PointList } from '@/components/ui/PointList';
import { Screen } from '@/components/ui/Screen';

import type { LegalPage } from './legalTexts';

export function LegalScreen({ page }: { page: LegalPage }) {
  return (
    <Screen header={<BackHeader title={page.title} />}>
      <AppText variant="title" style={styles.summary}>
        {page.summary}
      </AppText>
      <PointList points={page.points} />
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { paddingVertical: 8 } });
