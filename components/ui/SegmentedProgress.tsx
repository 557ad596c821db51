import { View } from 'react-native';

import { createThemedStyles } from '@/src/theme/colorContext';

import { Row } from './Stack';

interface SegmentedProgressProps {
  label: string;
  completedCount: number;
  totalCount: number;
}

export function SegmentedProgress({ label, completedCount, totalCount }: SegmentedProgressProps) {
  const styles = useStyles();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={completedCount}
      gap={5}
    >
      {Array.from({ length: totalCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < completedCount && styles.completed]} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segment: { flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.hairline },
  completed: { backgroundColor: colors.ink },
}));
