import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { BackHeader } from '@/components/ui/Headers';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';

import type { LegalPage } from './legalTexts';

export function LegalScreen({ page }: { page: LegalPage }) {
  return (
    <Screen header={<BackHeader title={page.title} />}>
      <AppText variant="title" style={styles.summary}>
        {page.summary}
      </AppText>
      {page.points.map(({ icon, title, text }) => (
        <Card key={title} style={styles.card}>
          <Row gap={10}>
            <Icon name={icon} />
            <AppText role="heading" variant="strong">
              {title}
            </AppText>
          </Row>
          <AppText variant="note" color="inkSecondary">
            {text}
          </AppText>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { paddingVertical: 8 }, card: { gap: 6 } });
