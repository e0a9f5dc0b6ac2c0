import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, Text, type Action } from '../primitives';
import { spacing, type StatusTone } from '../tokens';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: StatusTone;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} size="lg" />
      <Column gap="xs" style={styles.text}>
        <Text variant="subheading" align="center">
          {title}
        </Text>
        {!!message && (
          <Text tone="muted" align="center">
            {message}
          </Text>
        )}
      </Column>
      {action && (
        <Column style={styles.action}>
          <Button {...action} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  action: { maxWidth: '100%', minWidth: 180 },
  text: { maxWidth: 300, width: '100%' },
});
