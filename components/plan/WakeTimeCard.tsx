import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { NightCard } from '@/components/ui/NightCard';
import { TimeField } from '@/components/ui/TimeField';
import { formatDuration } from '@/src/domain/quantities';
import { MINUTE_MS } from '@/src/domain/time';
import { useDateFormatters } from '@/src/hooks/useDateFormatters';
import type { PlanForm } from '@/src/hooks/usePlanForm';
import { useServices } from '@/src/hooks/useServices';

import { NightBar } from './NightBar';

export function WakeTimeCard({ form, isSubmitted }: { form: PlanForm; isSubmitted: boolean }) {
  const { formatTime } = useDateFormatters();
  const { TimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { values, schedule, startAt, timeZone, error, updateValues } = form;
  const errorMessage = error?.field === 'wakeTime' ? error.message : undefined;

  return (
    <>
      <NightCard>
        <TimeField
          label="Wake time"
          value={values.wakeTime}
          onPress={() => setIsPickerOpen(true)}
        />
        {errorMessage && isSubmitted && <FieldError message={errorMessage} />}
        {errorMessage && !isSubmitted && (
          <AppText variant="note" color="inkSecondary">
            {errorMessage}
          </AppText>
        )}
        {!errorMessage && (
          <>
            <NightBar startAt={startAt} schedule={schedule} />
            <AppText variant="note" color="inkSecondary">
              If you start now, you have {formatDuration((schedule.wakeAt - startAt) / MINUTE_MS)}{' '}
              in bed, and cues can play from {formatTime(schedule.cueWindowStart, timeZone)}.
            </AppText>
          </>
        )}
      </NightCard>
      {isPickerOpen && (
        <TimePicker
          title="Wake time"
          value={values.wakeTime}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={(wakeTime) => {
            setIsPickerOpen(false);
            updateValues({ wakeTime });
          }}
        />
      )}
    </>
  );
}
