import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { LinkRow, RowGroup, ToggleRow } from '@/components/ui/Rows';
import { Column } from '@/components/ui/Stack';
import { useDateFormatters } from '@/src/hooks/useDateFormatters';
import type { PlanForm } from '@/src/hooks/usePlanForm';
import { useServices } from '@/src/hooks/useServices';

export function WakeOptions({ form }: { form: PlanForm }) {
  const { formatTimeOfDay } = useDateFormatters();
  const { values, suggestedWbtbTime, updateValues } = form;

  return (
    <RowGroup>
      <ToggleRow
        label="Wake me"
        description={
          values.wakeAlarmEnabled
            ? `Your watch will buzz at ${formatTimeOfDay(values.wakeTime)}.`
            : 'No alarm will ring.'
        }
        isOn={values.wakeAlarmEnabled}
        onChange={(wakeAlarmEnabled) => updateValues({ wakeAlarmEnabled })}
      />
      <ToggleRow
        label="Wake Back to Bed"
        description="A gentle buzz gets you up for 15 minutes, just before your longest dreams."
        isOn={values.wbtbEnabled}
        onChange={(wbtbEnabled) =>
          updateValues({ wbtbEnabled, wbtbTime: values.wbtbTime ?? suggestedWbtbTime })
        }
      />
      {values.wbtbEnabled && <WbtbTimeRow form={form} />}
    </RowGroup>
  );
}

function WbtbTimeRow({ form }: { form: PlanForm }) {
  const { formatTimeOfDay } = useDateFormatters();
  const { TimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {
    values: { wbtbTime, wakeTime },
    suggestedWbtbTime,
    error,
    updateValues,
  } = form;
  const errorMessage = error?.field === 'wbtbTime' ? error.message : undefined;
  const isSuggested = wbtbTime !== null && wbtbTime === suggestedWbtbTime;
  const hasOtherSuggestion = suggestedWbtbTime !== null && !isSuggested;

  return (
    <View>
      <LinkRow
        label="Gentle wake"
        description={isSuggested ? 'Suggested for tonight' : undefined}
        value={wbtbTime ? formatTimeOfDay(wbtbTime) : 'Not set'}
        onPress={() => setIsPickerOpen(true)}
      />
      {(hasOtherSuggestion || errorMessage) && (
        <Column style={styles.help}>
          <FieldError message={errorMessage} />
          {suggestedWbtbTime && (
            <Button
              label={`Use the suggested ${formatTimeOfDay(suggestedWbtbTime)}`}
              variant="secondary"
              isCompact
              onPress={() => updateValues({ wbtbTime: suggestedWbtbTime })}
            />
          )}
        </Column>
      )}
      {isPickerOpen && (
        <TimePicker
          title="Gentle wake"
          value={wbtbTime ?? wakeTime}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={(time) => {
            setIsPickerOpen(false);
            updateValues({ wbtbTime: time });
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ help: { paddingBottom: 14 } });
