import { useRef, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column, Row } from '@/components/ui/Stack';
import { parseRecording } from '@/dev/recordings/parseRecording';
import type { NightScript } from '@/dev/simulation/simulationStore';
import { formatDuration } from '@/src/domain/quantities';
import { MINUTE_MS } from '@/src/domain/time';
import { HEART_RATE_SLOT_MS } from '@/watch/sensing/epochSignals';

import { useSimulation, useSimulationState } from './useSimulation';

const SCRIPT_LABELS = {
  typical: 'Typical',
  restless: 'Restless',
  offWrist: 'Off the wrist',
  recording: 'Recording',
};
const STAGE_LABELS = { none: 'Sensed', rem: 'Force dreaming', light: 'Force light' };
const GENERATED_SCRIPTS: NightScript[] = ['typical', 'restless', 'offWrist'];

export function SleeperControls() {
  const { updateControls } = useSimulation();
  const nightScript = useSimulationState((state) => state.nightScript);
  const recording = useSimulationState((state) => state.recording);
  const forcedStage = useSimulationState((state) => state.forcedStage);
  const fileInputRef = useRef<HTMLInputElement>(null);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function loadRecording(file: File) {
    const text = await file.text();
    const durationMs = parseRecording(text).rows.length * HEART_RATE_SLOT_MS;
    updateControls({
      recording: { fileName: file.name, text, durationMs },
      nightScript: 'recording',
      forcedStage: 'none',
    });
  }

  function handleFileChange(input: HTMLInputElement) {
    const file = input.files?.[0];
    if (!file) return;
    setErrorMessage(undefined);
    loadRecording(file).catch((error: Error) => setErrorMessage(`${file.name}: ${error.message}`));
    // Without this, choosing the same file again fires no change event.
    input.value = '';
  }

  return (
    <Card>
      <Column gap={6}>
        <AppText variant="overline" color="inkSecondary">
          Sleeper
        </AppText>
        <SegmentedControl<NightScript>
          label="Night"
          options={recording ? [...GENERATED_SCRIPTS, 'recording'] : GENERATED_SCRIPTS}
          value={nightScript}
          formatOption={(script) => SCRIPT_LABELS[script]}
          onChange={(script) => updateControls({ nightScript: script })}
        />
        <SegmentedControl
          label="Stage"
          options={['none', 'rem', 'light'] as const}
          value={forcedStage}
          formatOption={(stage) => STAGE_LABELS[stage]}
          onChange={(stage) => updateControls({ forcedStage: stage })}
        />
        <Row gap={6}>
          <Column isFlexible>
            <Button
              label="Motion spike"
              variant="secondary"
              isCompact
              onPress={() => updateControls({ isMotionSpikePending: true })}
            />
          </Column>
          <Column isFlexible>
            <Button
              label="Load recording"
              variant="secondary"
              isCompact
              onPress={() => fileInputRef.current?.click()}
            />
          </Column>
        </Row>
        <input
          ref={fileInputRef}
          type="file"
          accept=".csv,.tsv,.txt"
          hidden
          onChange={(event) => handleFileChange(event.target)}
        />
        <FieldError message={errorMessage} />
        {recording && nightScript === 'recording' && (
          <AppText variant="caption" color="inkSecondary">
            {recording.fileName} lasts {formatDuration(recording.durationMs / MINUTE_MS)} from
            Start. Plan a night of about that length.
          </AppText>
        )}
      </Column>
    </Card>
  );
}
