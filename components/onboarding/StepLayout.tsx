import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BrandMark } from '@/components/ui/BrandMark';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentedProgress } from '@/components/ui/SegmentedProgress';
import { Column, Row } from '@/components/ui/Stack';
import { MIN_TOUCH_SIZE, PAGE_PADDING } from '@/src/theme/metrics';

export interface StepProps {
  stepIndex: number;
  stepCount: number;
  onNext(): void;
  onBack(): void;
}

interface StepLayoutProps extends StepProps {
  headlineLines: [string, string];
  introduction: string;
  footer: ReactNode;
  children: ReactNode;
}

export function StepLayout({
  stepIndex,
  stepCount,
  onBack,
  headlineLines,
  introduction,
  footer,
  children,
}: StepLayoutProps) {
  const stepLabel = `Step ${stepIndex + 1} of ${stepCount}`;
  const header = (
    <Row gap={12} style={styles.header}>
      {stepIndex === 0 ? (
        <BrandMark size={MIN_TOUCH_SIZE} />
      ) : (
        <IconButton icon="chevron-back" label="Back" onPress={onBack} />
      )}
      <Column isFlexible>
        <SegmentedProgress
          label={stepLabel}
          completedCount={stepIndex + 1}
          totalCount={stepCount}
        />
      </Column>
    </Row>
  );

  return (
    <Screen header={header} footer={footer}>
      <Column gap={10} style={styles.introduction}>
        <AppText variant="overline" color="inkSecondary">
          {stepLabel}
        </AppText>
        <AppText role="heading" variant="headline">
          {`${headlineLines[0]}\n`}
          <AppText variant="headline" color="ember">
            {headlineLines[1]}
          </AppText>
        </AppText>
        <AppText color="inkSecondary">{introduction}</AppText>
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingStart: 16, paddingEnd: PAGE_PADDING, paddingVertical: 6 },
  introduction: { paddingVertical: 12 },
});
