import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BrandMark } from '@/components/ui/BrandMark';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';

import { NotificationToggle } from './DeviceControls';
import { useSimulation, useSimulationState } from './useSimulation';

/** What the phone's operating system would draw over the app: a notification, and its settings page. */
export function SystemOverlays({ topInset }: { topInset: number }) {
  const { notifications, store } = useSimulation();
  const reminder = useSimulationState((state) => state.deliveredReminder);
  const areSettingsOpen = useSimulationState((state) => state.areSystemSettingsOpen);

  return (
    <Column style={[styles.overlays, { top: topInset }]}>
      {reminder && (
        <Card style={styles.card}>
          <Row>
            <Touchable
              aria-label={`Notification: ${reminder.title}`}
              onPress={() => notifications.tapReminder(reminder.reminderId)}
              style={styles.notification}
            >
              <BrandMark size={36} />
              <Column gap={0} isFlexible>
                <AppText variant="strong">{reminder.title}</AppText>
                <AppText variant="note" color="inkSecondary">
                  {reminder.body}
                </AppText>
              </Column>
            </Touchable>
            <IconButton
              icon="close"
              label="Clear notification"
              onPress={() => store.setState({ deliveredReminder: null })}
            />
          </Row>
        </Card>
      )}
      {areSettingsOpen && (
        <Card style={styles.card}>
          <AppText variant="overline" color="inkSecondary">
            System settings
          </AppText>
          <NotificationToggle label="Allow notifications" />
          <Button
            label="Return to Dreamwick"
            isCompact
            onPress={() => store.setState({ areSystemSettingsOpen: false })}
          />
        </Card>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  overlays: { position: 'absolute', left: 10, right: 10 },
  card: { paddingVertical: 12, boxShadow: '0 10px 30px rgba(0, 0, 0, 0.3)' },
  notification: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
});
