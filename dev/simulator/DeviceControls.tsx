import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChoicePill } from '@/components/ui/ChoicePill';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column, Row } from '@/components/ui/Stack';
import { useColors } from '@/src/theme/colorContext';

import { useSimulation, useSimulationState } from './useSimulation';

const PAIRING_LABELS = {
  installed: 'Paired',
  appNotInstalled: 'No app',
  unpaired: 'Unpaired',
  unsupported: 'Android',
};

function TogglePill({
  label,
  isOn,
  onChange,
}: {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}) {
  return (
    <ChoicePill
      role="checkbox"
      label={label}
      icon={isOn ? 'checkmark' : 'close'}
      isSelected={isOn}
      onPress={() => onChange(!isOn)}
    />
  );
}

export function NotificationToggle({ label }: { label: string }) {
  const { updateControls } = useSimulation();
  const isAllowed = useSimulationState((state) => state.notificationPermission !== 'denied');
  return (
    <TogglePill
      label={label}
      isOn={isAllowed}
      onChange={(isOn) => updateControls({ notificationPermission: isOn ? 'granted' : 'denied' })}
    />
  );
}

export function DeviceControls() {
  const colors = useColors();
  const { updateControls, watch } = useSimulation();
  const batteryPct = useSimulationState((state) => Math.round(state.batteryPct));
  const isHeartRateAllowed = useSimulationState((state) => state.isHeartRateAllowed);
  const isMotionAllowed = useSimulationState((state) => state.isMotionAllowed);
  const isInRange = useSimulationState((state) => state.channel?.isInRange ?? true);
  const pairingState = useSimulationState((state) => state.channel?.pairingState ?? 'installed');

  return (
    <Card>
      <Column gap={6}>
        <AppText variant="overline" color="inkSecondary">
          Devices
        </AppText>
        <SegmentedControl
          label="Pairing"
          options={['installed', 'appNotInstalled', 'unpaired', 'unsupported'] as const}
          value={pairingState}
          formatOption={(state) => PAIRING_LABELS[state]}
          onChange={(state) => watch.channel.setPairingState(state)}
        />
        <Row gap={6} isWrapping>
          <TogglePill
            label="Watch in range"
            isOn={isInRange}
            onChange={(isOn) => watch.channel.setInRange(isOn)}
          />
          <TogglePill
            label="Heart-rate access"
            isOn={isHeartRateAllowed}
            onChange={(isOn) => updateControls({ isHeartRateAllowed: isOn })}
          />
          <TogglePill
            label="Motion access"
            isOn={isMotionAllowed}
            onChange={(isOn) => updateControls({ isMotionAllowed: isOn })}
          />
          <NotificationToggle label="Notifications" />
        </Row>
        <Row isSpread>
          <AppText variant="control">Watch battery {batteryPct}%</AppText>
          <input
            type="range"
            aria-label="Watch battery"
            value={batteryPct}
            onChange={(event) => updateControls({ batteryPct: event.target.valueAsNumber })}
            style={{
              width: '50%',
              height: 32,
              accentColor: colors.ember,
              colorScheme: colors.scheme,
            }}
          />
        </Row>
      </Column>
    </Card>
  );
}
