import { Notice } from '@/components/ui/Notice';
import { useNotificationPermission } from '@/src/hooks/useNotificationPermission';
import { useServices } from '@/src/hooks/useServices';

export function NotificationNotice() {
  const { notifications, openSystemSettings } = useServices();
  const permission = useNotificationPermission();
  if (permission === null || permission === 'granted') return null;

  return (
    <Notice
      isWarning
      icon="notifications-off-outline"
      title="Notifications are off"
      message="Your reminders are kept, and will start as soon as you allow notifications."
      action={
        permission === 'denied'
          ? { label: 'Open system settings', onPress: openSystemSettings }
          : { label: 'Allow notifications', onPress: notifications.requestPermission }
      }
    />
  );
}
