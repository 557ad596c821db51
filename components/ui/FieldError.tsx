import { useAnnouncement } from '@/src/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row role="alert" gap={6}>
      <Icon name="alert-circle" size={16} color="danger" />
      <AppText variant="note" color="danger">
        {message}
      </AppText>
    </Row>
  );
}
