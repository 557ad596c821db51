import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { CuePicker } from '@/components/cue/CuePicker';
import { AppText } from '@/components/ui/AppText';
import { BrandMark } from '@/components/ui/BrandMark';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { TabHeader } from '@/components/ui/Headers';
import { LinkRow, RowGroup } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { settingsSchema } from '@/src/domain/records';
import { useAppActions, useAppState } from '@/src/hooks/useAppStore';
import { useIsWatchSupported } from '@/src/hooks/useWatchStatus';
import { useWrite } from '@/src/hooks/useWrite';
import type { SettingsChanges } from '@/src/store/types';

import { BatteryGuardSection } from './BatteryGuardSection';

const APPEARANCE_LABELS = { automatic: 'Automatic', light: 'Light', dark: 'Dark' };

export function SettingsScreen() {
  const settings = useAppState((state) => state.settings);
  const { updateSettings, deleteAllData } = useAppActions();
  const isWatchSupported = useIsWatchSupported();
  const { trackWrite } = useWrite();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const saveChanges = (changes: SettingsChanges) => trackWrite(updateSettings(changes));

  return (
    <Screen header={<TabHeader caption="Kept on this phone" title="Settings" />}>
      <Section
        title="Default cue"
        footnote="Training and each new plan start from this cue. Tap a rhythm or a strength to feel it."
      >
        <CuePicker cue={settings} onChange={saveChanges} />
      </Section>
      {isWatchSupported && (
        <BatteryGuardSection
          thresholdPct={settings.batteryGuardPct}
          onChange={(batteryGuardPct) => saveChanges({ batteryGuardPct })}
        />
      )}
      <Section
        title="Appearance"
        footnote="Automatic follows your phone by day and is always dark at night."
      >
        <SegmentedControl
          label="Appearance"
          options={settingsSchema.shape.appearance.options}
          value={settings.appearance}
          formatOption={(appearance) => APPEARANCE_LABELS[appearance]}
          onChange={(appearance) => saveChanges({ appearance })}
        />
      </Section>
      <Section title="Practice">
        <RowGroup>
          <LinkRow
            icon="notifications-outline"
            label="Reminders"
            onPress={() => router.push('/reminders')}
          />
          <LinkRow
            icon="pricetags-outline"
            label="Dream signs"
            onPress={() => router.push('/signs')}
          />
        </RowGroup>
      </Section>
      <Section title="About">
        <RowGroup>
          <LinkRow
            icon="lock-closed-outline"
            label="Privacy"
            onPress={() => router.push('/legal/privacy')}
          />
          <LinkRow
            icon="leaf-outline"
            label="Disclaimer"
            onPress={() => router.push('/legal/disclaimer')}
          />
          <LinkRow
            icon="ribbon-outline"
            label="Credits"
            onPress={() => router.push('/legal/credits')}
          />
          <LinkRow
            icon="trash-outline"
            label="Delete all data"
            color="danger"
            onPress={() => setIsConfirmingDelete(true)}
          />
        </RowGroup>
      </Section>
      <Column gap={4} style={styles.version}>
        <BrandMark size={32} />
        <AppText variant="caption" color="inkSecondary">
          Dreamwick {Constants.expoConfig?.version}
        </AppText>
      </Column>
      {isConfirmingDelete && (
        <ConfirmSheet
          title="Delete all data?"
          message="Every dream, night, reminder and setting is erased from this phone and your watch. There’s no other copy, so this can’t be undone."
          confirmLabel="Delete everything"
          onConfirm={deleteAllData}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { alignItems: 'center', paddingTop: 16 } });
