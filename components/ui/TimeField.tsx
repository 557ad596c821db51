import type { TimeOfDay } from '@/src/domain/time';
import { useDateFormatters } from '@/src/hooks/useDateFormatters';

import { AppText } from './AppText';
import { Badge } from './Badge';
import { Quantity } from './Figure';
import { Row } from './Stack';
import { Touchable } from './Touchable';

interface TimeFieldProps {
  label: string;
  value: TimeOfDay;
  onPress(): void;
}

/** A time shown as a large number that can be pressed to change it. */
export function TimeField({ label, value, onPress }: TimeFieldProps) {
  const { formatTimeOfDay } = useDateFormatters();
  const text = formatTimeOfDay(value);
  return (
    <Touchable aria-label={`${label}: ${text}`} onPress={() => onPress()}>
      <AppText variant="overline" color="inkSecondary">
        {label}
      </AppText>
      <Row isSpread isWrapping>
        <Quantity variant="hero" text={text} />
        <Badge label="Change" icon="time-outline" />
      </Row>
    </Touchable>
  );
}
