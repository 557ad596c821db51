import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';

interface NoticeProps {
  icon: IconName;
  title: string;
  message: string;
  isWarning?: boolean;
  action?: { label: string; onPress(): void };
}

export function Notice({ icon, title, message, isWarning = false, action }: NoticeProps) {
  return (
    <Card>
      <Row gap={12} role={isWarning ? 'alert' : undefined} style={styles.content}>
        <Icon name={icon} color={isWarning ? 'danger' : 'ink'} />
        <Column gap={2} isFlexible>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="note" color="inkSecondary">
            {message}
          </AppText>
        </Column>
      </Row>
      {action && <Button {...action} variant="secondary" isCompact />}
    </Card>
  );
}

const styles = StyleSheet.create({ content: { alignItems: 'flex-start' } });
